import type { Departure } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { ValueRow } from '../../ui/rows';
import { useTimetableStrings } from './strings';

export function DepartureRows({ departure }: { departure: Departure }): ReactNode {
  const t = useTimetableStrings();
  const { formatDateTime } = useFormat();

  return (['cutoffAt', 'departsAt', 'arrivesAt'] as const).map((key) => (
    <ValueRow key={key} label={t(key)} value={formatDateTime(departure[key])} />
  ));
}
