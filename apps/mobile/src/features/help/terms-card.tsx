import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { DocumentLinks } from '../privacy/document-links';
import { useAccountConfig } from '../standing/queries';

const useStrings = defineStrings({
  title: { en: 'Terms', zh: '服务条款' },
  liability: { en: 'Liability', zh: '赔付上限' },
  liabilityText: {
    en: 'Compensation is for the assessed loss, up to the declared value. Without one, the limit for a new order is {{freightMultiple}} times the freight.',
    zh: '按核定的损失赔付，已保价的以声明价值为限；未保价的，新运单以运费的 {{freightMultiple}} 倍为限。',
  },
  claims: { en: 'Claims', zh: '理赔时限' },
  claimsText: {
    en: 'File a claim from the order within {{windowDays}} days of unloading, or once the delivery is {{overdueHours}} hours overdue.',
    zh: '卸货后 {{windowDays}} 天内，或超过计划时间 {{overdueHours}} 小时仍未送达时，可在运单详情页申请理赔。',
  },
  payment: { en: 'Payment', zh: '运费支付' },
  paymentText: {
    en: 'The freight is due at unloading.',
    zh: '运费在卸货时支付。',
  },
  paymentWithPauseText: {
    en: 'The freight is due at unloading. Booking is paused while an order without an open claim is unpaid for {{pauseAfterDays}} days or more.',
    zh: '运费在卸货时支付。满 {{pauseAfterDays}} 天未支付将暂停下单，理赔处理中的运单除外。',
  },
});

function Term({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="xs">
      <Caption bold>{title}</Caption>
      <Text>{text}</Text>
    </Column>
  );
}

export function TermsCard(): ReactNode {
  const t = useStrings();
  const { claims, accountTerms } = useAccountConfig();
  const { freightMultiple, windowDays, overdueHours } = claims;
  const { pauseAfterDays } = accountTerms;

  return (
    <Card title={t('title')}>
      <Term title={t('liability')} text={t('liabilityText', { freightMultiple })} />
      <Term title={t('claims')} text={t('claimsText', { windowDays, overdueHours })} />
      <Term
        title={t('payment')}
        text={
          pauseAfterDays === null ? t('paymentText') : t('paymentWithPauseText', { pauseAfterDays })
        }
      />
      <DocumentLinks />
    </Card>
  );
}
