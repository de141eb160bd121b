import {
  addMs,
  HOUR,
  isAppointmentBeforePickup,
  MINUTE,
  suggestEarliestWindow,
  type Instant,
  type PickupPlan,
  type TripPlan,
} from '@coldchain/domain';
import type { ComponentProps, ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { ChipGrid } from '../../ui/chip-grid';
import { SwitchRow } from '../../ui/rows';
import { Caption, FieldError } from '../../ui/text';
import { getArrivalChoices, HourPicker } from './hour-picker';

const MINUTE_CHOICES = [0, 15, 30, 45];

const useStrings = defineStrings({
  label: { en: 'Appointment time (optional)', zh: '预约时间（选填）' },
  minute: { en: 'Minute', zh: '分钟' },
  minutes: { en: ':{{minutes}}', zh: '{{minutes}} 分' },
  beforePickup: { en: 'The appointment must be after the pickup', zh: '预约时间须晚于提货时间' },
});

function QuarterHourPicker({
  days,
  value,
  onChange,
}: ComponentProps<typeof HourPicker>): ReactNode {
  const t = useStrings();
  const offsetMs = Date.parse(value) % HOUR;
  const hourStart = addMs(value, -offsetMs);

  return (
    <>
      <HourPicker
        days={days}
        value={hourStart}
        onChange={(hour) => onChange(addMs(hour, offsetMs))}
      />
      <Caption bold>{t('minute')}</Caption>
      <ChipGrid
        label={t('minute')}
        options={MINUTE_CHOICES.map((minutes) => ({
          value: addMs(hourStart, minutes * MINUTE),
          label: t('minutes', { minutes: String(minutes).padStart(2, '0') }),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface AppointmentFieldProps extends Pick<TripPlan, 'legDurationsSec'> {
  /** Undefined until a pickup time is chosen. */
  pickup: PickupPlan | undefined;
  value: Instant | undefined;
  onChange: (value: Instant | undefined) => void;
}

export function AppointmentField({
  pickup,
  legDurationsSec,
  value,
  onChange,
}: AppointmentFieldProps): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  const plan = { ...(pickup ?? suggestEarliestWindow(now)), legDurationsSec };
  const { days, suggestedAt } = getArrivalChoices(plan);

  return (
    <>
      <SwitchRow
        label={t('label')}
        detail={value && formatDateTime(value)}
        value={value !== undefined}
        onChange={(isOn) => onChange(isOn ? suggestedAt : undefined)}
      />
      {value && (
        <>
          <QuarterHourPicker days={days} value={value} onChange={onChange} />
          <FieldError>{isAppointmentBeforePickup(value, plan) && t('beforePickup')}</FieldError>
        </>
      )}
    </>
  );
}
