import type { ReactElement, ReactNode, Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

export interface SortableItemInfo<Item> {
  item: Item;
  index: number;
  /** Undefined while the list cannot be dragged. */
  startDrag?: () => void;
}

export interface SortableListProps<Item> extends Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'contentContainerStyle' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  ref?: Ref<FlatList<Item>>;
  data: Item[];
  renderItem: (info: SortableItemInfo<Item>) => ReactElement;
  onReorder: (move: { from: number; to: number }) => void;
}

export interface ScrubOverlayProps {
  /** `position` is relative to the overlay's top left corner. */
  onScrub: (position: { x: number; y: number }) => void;
}

/** Every component that needs react-native-gesture-handler or react-native-reanimated. */
export interface GestureComponents {
  DraggableList: <Item>(props: SortableListProps<Item>) => ReactNode;
  ScrubDetector: (props: ScrubOverlayProps) => ReactNode;
}
