import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/**
 * Returns an `onScroll` handler that records the first visible item. The list returns to that item
 * when its screen regains focus, because items above it can be inserted or removed meanwhile.
 */
export function useListPosition<Item extends { id: string }>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onPositionChange: (itemId: string) => void,
): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const positionRef = useRef<{ itemId: string; index: number; viewOffset: number }>(undefined);
  const isRestoringRef = useRef(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isFocused || !list || !positionRef.current) return;

    const { itemId, viewOffset } = positionRef.current;
    const index = list.props.data?.findIndex(({ id }) => id === itemId) ?? -1;
    isRestoringRef.current = true;
    void list
      .scrollToIndex({ index: index === -1 ? positionRef.current.index : index, viewOffset })
      .finally(() => (isRestoringRef.current = false));
  }, [isFocused, listRef]);

  return function recordPosition() {
    const list = listRef.current;
    if (!list || isRestoringRef.current || !navigation.isFocused()) return;

    const index = list.getFirstVisibleIndex();
    const item = list.props.data?.[index];
    const layout = list.getLayout(index);
    if (!item || !layout) return;

    const scrollOffset = list.getAbsoluteLastScrollOffset();
    const viewOffset = scrollOffset - list.getFirstItemOffset() - layout.y;
    // A list at its top stays there, so that new items are visible.
    positionRef.current = scrollOffset > 0 ? { itemId: item.id, index, viewOffset } : undefined;
    onPositionChange(item.id);
  };
}
