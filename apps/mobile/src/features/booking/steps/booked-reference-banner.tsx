import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { getOrdersKey, TRANSIENT_QUERY_OPTIONS } from '../../../api/query-cache';
import { useApi } from '../../../api/services';
import { useIsSignedIn } from '../../../api/session';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useDraft, useUpdateDraft } from '../draft';
import type { StepProps } from './step-props';

const LOOKUP_DEBOUNCE_MS = 400;

const useStrings = defineStrings({
  title: { en: 'Reference {{reference}} is already booked', zh: '单号 {{reference}} 已下过单' },
  detail: {
    en: 'Order {{number}} was booked with it on {{time}}. Submitting books a second load.',
    zh: '运单 {{number}} 已于 {{time}} 使用该单号，再次提交将多发一票货。',
  },
  viewOrder: { en: 'View order', zh: '查看运单' },
  clear: { en: 'Clear reference', zh: '清空单号' },
});

/** Renders nothing unless another order has the draft's reference. */
export function BookedReferenceBanner({ values }: Pick<StepProps, 'values'>): ReactNode {
  const t = useStrings();
  const api = useApi();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { requestId } = useDraft();
  const updateDraft = useUpdateDraft();
  const [reference] = useDebounce(values.reference, LOOKUP_DEBOUNCE_MS);
  const order = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getOrdersKey('reference', reference),
    queryFn: reference ? () => api.lookUpReference({ query: { reference } }) : skipToken,
    enabled: useIsSignedIn(),
  }).data?.order;
  if (!reference || reference !== values.reference) return null;
  if (!order || order.requestId === requestId) return null;

  return (
    <Banner
      tone="warning"
      title={t('title', { reference })}
      detail={t('detail', { number: order.number, time: formatDateTime(order.createdAt) })}
    >
      <Row wrap>
        <Button
          variant="plain"
          label={t('viewOrder')}
          onPress={() => navigation.push('OrderDetail', { orderId: order.id })}
        />
        <Button variant="plain" label={t('clear')} onPress={() => updateDraft({ reference: '' })} />
      </Row>
    </Banner>
  );
}
