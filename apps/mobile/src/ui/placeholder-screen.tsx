import type { ReactNode } from 'react';

import { QueryPlaceholder, type QueryState } from './query-view';
import { Screen } from './screen';

interface PlaceholderScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** Takes the place of a screen that cannot render until `query` has data. */
export function PlaceholderScreen({ title, query }: PlaceholderScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
