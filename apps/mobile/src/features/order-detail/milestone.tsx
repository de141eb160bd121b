import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { SPACING, useTheme } from '../../ui/theme';

interface MilestoneProps {
  isReached: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A list item with a dot, joined to the next item by a vertical line. */
export function Milestone({ isReached, isLast, children }: MilestoneProps): ReactNode {
  const { colors } = useTheme();
  const dotStyle = isReached
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Row role="listitem" gap="md" style={styles.row}>
      <Column gap="xs" style={styles.rail}>
        <View style={[styles.dot, dotStyle]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Column>
      <Column fill gap="xs" style={!isLast && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: SPACING.xs },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: SPACING.lg },
});
