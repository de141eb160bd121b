import { forecastArrivals, type Instant, type PickupPlan, type TripPlan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';

const useStrings = defineStrings({
  late: {
    en: 'The truck is forecast to arrive {{arrival}} at the earliest, after the warehouse appointment on {{appointment}}.',
    zh: '车辆预计最早 {{arrival}} 到达，赶不上 {{appointment}} 的入仓预约。',
  },
});

interface LateAppointmentBannerProps extends Pick<TripPlan, 'legDurationsSec'> {
  pickup: PickupPlan | undefined;
  appointmentAt: Instant | undefined;
}

/** Renders nothing unless `appointmentAt` is before the earliest arrival at any stop. */
export function LateAppointmentBanner({
  pickup,
  legDurationsSec,
  appointmentAt,
}: LateAppointmentBannerProps): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();
  const arrivalAt = pickup && forecastArrivals({ ...pickup, legDurationsSec })[0]?.from;
  if (!appointmentAt || !arrivalAt || arrivalAt <= appointmentAt) return null;

  const times = { arrival: formatDateTime(arrivalAt), appointment: formatDateTime(appointmentAt) };
  return <Banner tone="warning" title={t('late', times)} />;
}
