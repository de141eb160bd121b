import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { Caption } from '../../ui/text';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 40;

interface ResultSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A titled group of search results that shows more on request. Renders nothing without `items`. */
export function ResultSection<Item>({
  title,
  items,
  renderItem,
}: ResultSectionProps<Item>): ReactNode {
  const t = useCommonStrings();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;

  return (
    <Column role="group" aria-label={title} gap="md">
      <Divider />
      <Caption bold>{title}</Caption>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
