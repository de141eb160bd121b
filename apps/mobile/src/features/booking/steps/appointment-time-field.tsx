import {
  addMs,
  forecastArrivals,
  HOUR,
  isAppointmentBeforePickup,
  MINUTE,
  suggestEarliestWindow,
  type Instant,
} from '@coldchain/domain';
import type { ComponentProps, ReactNode } from 'react';

import { useServerTime } from '../../../api/server-clock';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';
import { ChipGrid } from '../../../ui/chip-grid';
import { SwitchRow } from '../../../ui/rows';
import { FieldError } from '../../../ui/text';
import { getArrivalChoices, HourPicker } from '../../arrivals/hour-picker';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import type { StepProps } from './step-props';

const MINUTE_CHOICES = [0, 15, 30, 45];

const useStrings = defineStrings({
  label: { en: 'Appointment time (optional)', zh: '预约时间（选填）' },
  minute: { en: 'Minute', zh: '分钟' },
  minutes: { en: ':{{minutes}}', zh: '{{minutes}} 分' },
  beforePickup: { en: 'The appointment must be after the pickup', zh: '预约时间须晚于提货时间' },
  beforeArrival: {
    en: 'The truck is forecast to arrive {{time}} at the earliest, after this appointment.',
    zh: '车辆预计最早 {{time}} 到达，赶不上该预约。',
  },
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

export function AppointmentTimeField({ values: { window } }: Pick<StepProps, 'values'>): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  const { appointmentAt } = useDraft();
  const updateDraft = useUpdateDraft();
  const legDurationsSec = useDraftPrice().data?.legDurationsSec;
  const plan = { ...(window ?? suggestEarliestWindow(now)), legDurationsSec };
  const { days, suggestedAt } = getArrivalChoices(plan);

  function renderProblem(time: Instant): ReactNode {
    if (isAppointmentBeforePickup(time, plan)) return <FieldError>{t('beforePickup')}</FieldError>;

    const earliestArrivalAt = forecastArrivals(plan)[0]?.from ?? time;
    if (earliestArrivalAt <= time) return null;
    return (
      <Banner
        tone="warning"
        title={t('beforeArrival', { time: formatDateTime(earliestArrivalAt) })}
      />
    );
  }

  return (
    <>
      <SwitchRow
        label={t('label')}
        detail={appointmentAt && formatDateTime(appointmentAt)}
        value={appointmentAt !== undefined}
        onChange={(isOn) => updateDraft({ appointmentAt: isOn ? suggestedAt : undefined })}
      />
      {appointmentAt && (
        <>
          <QuarterHourPicker
            days={days}
            value={appointmentAt}
            onChange={(time) => updateDraft({ appointmentAt: time })}
          />
          {renderProblem(appointmentAt)}
        </>
      )}
    </>
  );
}
