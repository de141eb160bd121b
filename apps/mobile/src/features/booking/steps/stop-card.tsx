import type { Address } from '@coldchain/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { DraftAddressLines } from './draft-address-lines';

const useStrings = defineStrings({
  drag: { en: 'Drag stop {{seq}}', zh: '拖动卸货地 {{seq}}' },
  moveUp: { en: 'Move stop {{seq}} up', zh: '上移卸货地 {{seq}}' },
  moveDown: { en: 'Move stop {{seq}} down', zh: '下移卸货地 {{seq}}' },
  remove: { en: 'Remove stop {{seq}}', zh: '删除卸货地 {{seq}}' },
});

interface StopCardProps {
  stop: Address;
  seq: number;
  stopCount: number;
  onEdit: () => void;
  /** Without it, the drag handle is disabled. */
  onDragStart?: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function StopCard({
  stop,
  seq,
  stopCount,
  onEdit,
  onDragStart,
  onMove,
  onRemove,
}: StopCardProps): ReactNode {
  const t = useStrings();
  const { formatStop } = useFormat();
  const isReorderable = stopCount > 1;

  return (
    <Card style={[styles.card, isReorderable && styles.reorderableCard]}>
      {isReorderable && (
        <IconButton
          label={t('drag', { seq })}
          icon={GripVertical}
          color="outline"
          disabled={!onDragStart}
          onPressIn={onDragStart}
          style={styles.handle}
        />
      )}
      <Touchable onPress={onEdit} style={styles.address}>
        <DraftAddressLines label={formatStop(seq, stopCount)} address={stop} />
      </Touchable>
      {isReorderable && (
        <>
          <Column>
            <IconButton
              label={t('moveUp', { seq })}
              icon={ChevronUp}
              disabled={seq === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              label={t('moveDown', { seq })}
              icon={ChevronDown}
              disabled={seq === stopCount}
              onPress={() => onMove(1)}
            />
          </Column>
          <IconButton
            label={t('remove', { seq })}
            icon={Trash}
            color="neutral"
            onPress={onRemove}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, marginBottom: SPACING.md },
  reorderableCard: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  // Without `touchAction`, a mobile browser scrolls the page instead of dragging.
  handle: { touchAction: 'none' },
  address: { flex: 1 },
});
