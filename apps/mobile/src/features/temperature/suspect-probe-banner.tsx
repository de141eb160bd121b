import { getRangeSeconds, type TemperatureRecord } from '@coldchain/domain';
import { formatCelsius } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useTemperatureStrings } from './strings';

/** Describes each sensor's latest suspect period. Renders nothing if there is none. */
export function SuspectProbeBanner({ record }: { record: TemperatureRecord }): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime, formatDuration } = useFormat();

  const descriptions = record.series.flatMap(({ sensorId, suspectPeriods = [] }) =>
    suspectPeriods.slice(-1).map((period) =>
      t('suspectPeriod', {
        sensor: sensorId,
        celsius: formatCelsius(period.celsius),
        time: formatDateTime(period.from),
        duration: formatDuration(getRangeSeconds(period)),
      }),
    ),
  );
  if (descriptions.length === 0) return null;

  return <Banner tone="warning" title={t('suspectProbe')} detail={descriptions.join('\n')} />;
}
