import type { Order, Stop } from '@coldchain/contract';
import { findStopForecast, formatChinaDate, type TimeRange } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Text } from '../../ui/text';
import { useArrivalStrings } from './strings';

/** Returns a function that formats a forecast: `9 Jan 13:00–16:00`. */
export function useForecastFormat(): (forecast: TimeRange) => string {
  const { formatDateTime } = useFormat();

  return ({ from, to }) => {
    if (from === to) return formatDateTime(from);

    const formatEnd =
      formatChinaDate(from) === formatChinaDate(to) ? formatClockTime : formatDateTime;
    return `${formatDateTime(from)}–${formatEnd(to)}`;
  };
}

interface Placement {
  /** For use inside a `HeroCard`. */
  isOnBrand?: boolean;
}

export function ForecastText({
  forecast,
  isOnBrand,
}: Placement & { forecast: TimeRange }): ReactNode {
  const t = useArrivalStrings();
  const formatForecast = useForecastFormat();

  return (
    <Text bold size={isOnBrand ? 'body' : 'caption'} color={isOnBrand ? 'onBrand' : 'text'}>
      {t('forecast', { time: formatForecast(forecast) })}
    </Text>
  );
}

/** For a `stop` without a live estimate. Renders nothing once the forecast is outdated. */
export function StopForecast({
  order,
  stop,
  isOnBrand,
}: Placement & { order: Order; stop: Stop }): ReactNode {
  const forecast = findStopForecast(order, stop, useServerTime());
  return forecast && <ForecastText forecast={forecast} isOnBrand={isOnBrand} />;
}
