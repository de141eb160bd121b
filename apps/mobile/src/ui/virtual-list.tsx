import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

/** A `FlashList` whose data can change while another screen covers it. */
export function VirtualList<Item>({
  keyExtractor,
  renderItem,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  // On web a covered screen has `display: none`, where FlashList would measure every item as empty.
  const isHidden = !useIsFocused() && Platform.OS === 'web';

  // While hidden, FlashList keeps its indices, so `item` is undefined if `data` has become shorter.
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList
        {...props}
        keyExtractor={(item, index) =>
          item && keyExtractor ? keyExtractor(item, index) : `${index}`
        }
        renderItem={(info) => (info.item && renderItem ? renderItem(info) : null)}
      />
    </Activity>
  );
}
