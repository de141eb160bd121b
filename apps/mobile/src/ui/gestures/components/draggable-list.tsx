import type { ReactNode } from 'react';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import type { SortableItemInfo, SortableListProps } from '../types';

type DraggableItemProps<Item> = SortableItemInfo<Item> &
  Pick<SortableListProps<Item>, 'renderItem'>;

function DraggableItem<Item>({ item, index, renderItem }: DraggableItemProps<Item>): ReactNode {
  const startDrag = useReorderableDrag();
  return renderItem({ item, index, startDrag });
}

export function DraggableList<Item>({ renderItem, ...props }: SortableListProps<Item>): ReactNode {
  return (
    <ReorderableList
      {...props}
      renderItem={({ item, index }) => (
        <DraggableItem item={item} index={index} renderItem={renderItem} />
      )}
    />
  );
}
