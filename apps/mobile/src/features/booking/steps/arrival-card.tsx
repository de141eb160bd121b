import { forecastArrivals, type TripPlan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/format';
import { Card } from '../../../ui/card';
import { Column, Divider } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { useForecastFormat } from '../../arrivals/forecast-text';
import { LateAppointmentBanner } from '../../arrivals/late-appointment-banner';
import { LatestArrivalField } from '../../arrivals/latest-arrival-field';
import { useArrivalStrings } from '../../arrivals/strings';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import type { StepProps } from './step-props';

function StopForecasts({ plan }: { plan: TripPlan & { durationSec: number } }): ReactNode {
  const t = useArrivalStrings();
  const { formatCity, formatDuration, formatStop } = useFormat();
  const formatForecast = useForecastFormat();
  const { stops } = useDraft();
  const forecasts = forecastArrivals(plan).map(formatForecast);

  return (
    <>
      {stops.map(({ key, cityCode }, index) => (
        <Column key={key}>
          <Caption>{`${formatStop(index + 1, stops.length)} · ${formatCity(cityCode)}`}</Caption>
          <Text bold>{forecasts[index]}</Text>
        </Column>
      ))}
      <Caption>
        {plan.departure
          ? t('byTimetable')
          : t('byPace', { duration: formatDuration(plan.durationSec) })}
      </Caption>
    </>
  );
}

/** Renders nothing until the draft has a quote and a pickup time. */
export function ArrivalCard({ values }: Pick<StepProps, 'values'>): ReactNode {
  const t = useArrivalStrings();
  const updateDraft = useUpdateDraft();
  const { data: quote } = useDraftPrice();
  if (!quote || !values.window) return null;

  return (
    <Card title={t('forecastTitle')}>
      <StopForecasts plan={{ ...quote, ...values.window }} />
      <LateAppointmentBanner
        pickup={values.window}
        legDurationsSec={quote.legDurationsSec}
        appointmentAt={values.warehouseDelivery?.appointmentAt}
      />
      <Divider />
      <LatestArrivalField
        pickup={values.window}
        legDurationsSec={quote.legDurationsSec}
        value={values.latestArrivalAt ?? null}
        onChange={(latestArrivalAt) => updateDraft({ latestArrivalAt })}
      />
    </Card>
  );
}
