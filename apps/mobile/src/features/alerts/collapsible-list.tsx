import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { useAlertStrings } from './strings';

interface CollapsibleListProps<Item> {
  items: Item[];
  /** How many items are visible until the user expands the list. */
  collapsedCount: number;
  /** The items are keyed by index, so they must hold no state. */
  renderItem: (item: Item) => ReactNode;
}

export function CollapsibleList<Item>({
  items,
  collapsedCount,
  renderItem,
}: CollapsibleListProps<Item>): ReactNode {
  const t = useAlertStrings();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);

  return (
    <Column>
      <Column role="list" gap="sm">
        {visibleItems.map((item, index) => (
          <Column key={index} role="listitem" gap="sm">
            {index > 0 && <Divider />}
            {renderItem(item)}
          </Column>
        ))}
      </Column>
      {items.length > collapsedCount && (
        <Button
          variant="plain"
          label={isExpanded ? t('showFewer') : t('showAll', { count: items.length })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
