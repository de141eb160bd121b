import { forecastArrivals } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';
import { useDraftPrice } from '../draft-price';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  late: {
    en: 'The truck is forecast to arrive {{arrival}} at the earliest, after the warehouse appointment on {{appointment}}.',
    zh: '车辆预计最早 {{arrival}} 到达，赶不上 {{appointment}} 的入仓预约。',
  },
});

/** Renders nothing unless the warehouse appointment is before the earliest arrival at any stop. */
export function LateAppointmentBanner({ values }: Pick<StepProps, 'values'>): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();
  const { data: quote } = useDraftPrice();
  const appointmentAt = values.warehouseDelivery?.appointmentAt;
  const arrivalAt = values.window && forecastArrivals({ ...quote, ...values.window })[0]?.from;
  if (!appointmentAt || !arrivalAt || arrivalAt <= appointmentAt) return null;

  const times = { arrival: formatDateTime(arrivalAt), appointment: formatDateTime(appointmentAt) };
  return <Banner tone="warning" title={t('late', times)} />;
}
