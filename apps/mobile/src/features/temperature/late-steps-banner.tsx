import type { ExcludedReadings, HandlingEvent } from '@coldchain/domain';
import { describeExcludedReadings, describeLateStep } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useTemperatureStrings } from './strings';

interface LateStepsBannerProps {
  lateSteps?: HandlingEvent[];
  stopCount: number;
  excludedReadings?: ExcludedReadings;
}

/** Renders nothing if every step was reported on time. */
export function LateStepsBanner({
  lateSteps = [],
  stopCount,
  excludedReadings,
}: LateStepsBannerProps): ReactNode {
  const t = useTemperatureStrings();
  const formatter = useFormat();
  if (lateSteps.length === 0) return null;

  const details = lateSteps.map((step) => describeLateStep(step, stopCount, formatter));
  if (excludedReadings)
    details.push(describeExcludedReadings(excludedReadings, formatter.language));

  return (
    <Banner
      tone={excludedReadings ? 'warning' : 'primary'}
      title={t('reportedLate')}
      detail={details.join('\n')}
    />
  );
}
