import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useAnnouncement } from '../../../ui/announcement';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';

const useStrings = defineStrings({
  removed: { en: 'Removed the stop in {{region}}', zh: '已删除卸货地：{{region}}' },
  undo: { en: 'Undo', zh: '撤销' },
});

export function RemovedStopBar({ stop, onUndo }: { stop: Address; onUndo: () => void }): ReactNode {
  const t = useStrings();
  const { formatRegion } = useFormat();
  const { tints } = useTheme();
  const message = t('removed', { region: formatRegion(stop) });
  useAnnouncement(message);

  return (
    <Row style={[styles.bar, { backgroundColor: tints.primary }]}>
      <Column fill role="status">
        <Caption color="text">{message}</Caption>
      </Column>
      <Button variant="plain" label={t('undo')} onPress={onUndo} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: SPACING.lg } });
