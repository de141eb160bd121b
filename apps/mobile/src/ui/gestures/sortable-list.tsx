import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useGestureComponents } from './gesture-layer';
import type { SortableListProps } from './types';

/** A list whose items can be dragged. It is a plain list until the gesture components have loaded. */
export function SortableList<Item>({ onReorder, ...props }: SortableListProps<Item>): ReactNode {
  const components = useGestureComponents();
  // A remount loses the focus and the scroll offset, so a plain list in use stays until its screen is left.
  const [isPlainListInUse, setIsPlainListInUse] = useState(false);
  useFocusEffect(useCallback(() => () => setIsPlainListInUse(false), []));

  if (components && !isPlainListInUse)
    return <components.DraggableList {...props} onReorder={onReorder} />;

  const keepPlainList = (): void => setIsPlainListInUse(true);
  return (
    <FlatList
      {...props}
      onFocus={keepPlainList}
      onScroll={keepPlainList}
      onTouchStart={keepPlainList}
    />
  );
}
