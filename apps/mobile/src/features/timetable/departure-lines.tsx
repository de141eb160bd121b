import type { Departure } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useDepartureText } from './departure-text';

/** Fills the row that contains it. */
export function DepartureLines({ departure }: { departure: Departure }): ReactNode {
  const { headline, times } = useDepartureText()(departure);

  return (
    <Column fill>
      <Text bold>{headline}</Text>
      <Caption>{times}</Caption>
    </Column>
  );
}
