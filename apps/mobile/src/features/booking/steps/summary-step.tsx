import { formatYuan } from '@coldchain/domain';
import compact from 'lodash/compact';
import { Fragment, type ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useTerms } from '../../../i18n/terms';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { LinkRow } from '../../../ui/rows';
import { Caption } from '../../../ui/text';
import { useOrderText } from '../../orders/order-text';
import { PriceBreakdown } from '../../orders/price-breakdown';
import { useOrderStrings } from '../../orders/strings';
import { useDraftPrice } from '../draft-price';
import {
  isStepComplete,
  listSteps,
  toQuoteRequest,
  type DraftValues,
  type StepName,
} from '../draft-validation';
import { useBookingStrings } from '../strings';
import { RouteProblemBanner } from './route-problem-banner';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  price: { en: 'Price', zh: '费用明细' },
  incomplete: { en: 'Still needed: {{steps}}', zh: '请先完善：{{steps}}' },
});

function useStepSummaries(values: DraftValues): Partial<Record<StepName, string>> {
  const t = useBookingStrings();
  const terms = useTerms();
  const orderStrings = useOrderStrings();
  const { formatRoute } = useFormat();
  const { formatBand, formatLoad, formatWindow } = useOrderText();
  const coupon = useDraftPrice().data?.coupon;
  const { pickup, stops, goodsCategory, tempBand, weightKg, volumeM3, pieces, vehicleLengthM } =
    values;

  const goods = compact([
    goodsCategory && terms(goodsCategory),
    tempBand && formatBand(tempBand),
    weightKg && volumeM3 && pieces && formatLoad({ weightKg, volumeM3, pieces }),
  ]);
  const extras = compact([
    values.receiptReturn && terms('receipt_return'),
    values.declaredValueFen && terms('insurance'),
    values.warehouseDelivery !== null && terms('warehouse_delivery'),
  ]);

  return {
    service: values.serviceType && terms(values.serviceType),
    route: pickup && stops && formatRoute([pickup, ...stops].map(({ cityCode }) => cityCode)),
    goods: goods.join(' · '),
    vehicle: vehicleLengthM
      ? orderStrings('vehicleLength', { lengthM: vehicleLengthM })
      : undefined,
    window: values.window && formatWindow(values.window),
    extras: extras.join(' · ') || t('none'),
    coupon: coupon ? formatYuan(coupon.valueFen) : t('none'),
  };
}

export function SummaryStep({ values }: StepProps): ReactNode {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const navigation = useAppNavigation();
  const priceQuery = useDraftPrice();
  const summaries = useStepSummaries(values);
  const steps = listSteps(values).filter((step) => step !== 'summary');
  const incompleteSteps = steps.filter((step) => !isStepComplete(step, values));

  return (
    <>
      <RouteProblemBanner />
      {incompleteSteps.length > 0 && (
        <Banner
          tone="warning"
          title={t('incomplete', {
            steps: incompleteSteps.map((step) => bookingStrings(step)).join(' · '),
          })}
        />
      )}
      {toQuoteRequest(values) && (
        <QueryView query={priceQuery}>
          {({ priceLines }) => (
            <Card title={t('price')}>
              <PriceBreakdown lines={priceLines} />
              <Caption>{bookingStrings('payLater')}</Caption>
            </Card>
          )}
        </QueryView>
      )}
      <Card>
        {steps.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <Divider />}
            <LinkRow
              label={bookingStrings(step)}
              detail={summaries[step]}
              onPress={() => navigation.push('NewOrder', { step, from: 'summary' })}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
