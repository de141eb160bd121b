import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, useTheme } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider(): ReactNode {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.border }} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
