import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useRef, type RefObject } from 'react';

/** The first visible item, and how far it is scrolled out of view. */
interface ListPosition {
  itemId: string;
  index: number;
  viewOffset: number;
}

/** Undefined for a list at its top, which stays there so that new items are visible. */
function readPosition<Item extends { id: string }>(
  list: FlashListRef<Item>,
): ListPosition | undefined {
  const index = list.getFirstVisibleIndex();
  const item = list.props.data?.[index];
  const layout = list.getLayout(index);
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  if (!item || !layout || scrollOffset <= 0) return undefined;

  const viewOffset = scrollOffset - list.getFirstItemOffset() - layout.y;
  return { itemId: item.id, index, viewOffset };
}

/**
 * Returns an `onScroll` handler that records the first visible item. The list returns to that item
 * when its index in `items` changes, and when its screen regains focus.
 */
export function useListPosition<Item extends { id: string }>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: Item[] | undefined,
  onPositionChange: (itemId: string) => void,
): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const positionRef = useRef<ListPosition>(undefined);
  /** Only the latest, because a `scrollToIndex` never settles if its list is hidden meanwhile. */
  const pendingScrollRef = useRef<Promise<void>>(undefined);

  /** Null while the list's scroll offset is not the one that the user chose. */
  const getSettledList = useCallback(
    () => (!pendingScrollRef.current && navigation.isFocused() ? listRef.current : null),
    [listRef, navigation],
  );

  const restorePosition = useCallback(async () => {
    const list = listRef.current;
    const position = positionRef.current;
    if (!list || !position) return;

    const itemIndex = list.props.data?.findIndex(({ id }) => id === position.itemId) ?? -1;
    const index = itemIndex === -1 ? position.index : itemIndex;
    positionRef.current = { ...position, index };

    const scroll = list.scrollToIndex({ index, viewOffset: position.viewOffset });
    pendingScrollRef.current = scroll;
    await scroll;
    if (pendingScrollRef.current === scroll) pendingScrollRef.current = undefined;

    // The user may have scrolled meanwhile.
    if (getSettledList()) positionRef.current = readPosition(list);
  }, [listRef, getSettledList]);

  useEffect(() => {
    if (isFocused) void restorePosition();
  }, [isFocused, restorePosition]);

  useLayoutEffect(() => {
    const position = positionRef.current;
    const hasMoved = position && items?.[position.index]?.id !== position.itemId;
    if (hasMoved && navigation.isFocused()) void restorePosition();
  }, [items, navigation, restorePosition]);

  return function recordPosition() {
    const list = getSettledList();
    if (!list) return;

    positionRef.current = readPosition(list);
    const itemId = positionRef.current?.itemId ?? items?.[0]?.id;
    if (itemId) onPositionChange(itemId);
  };
}
