import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One scrolling line instead of wrapping. */
  scrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrollable,
}: ChipGroupProps<Value>): ReactNode {
  const { colors, tints } = useTheme();

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrollable}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.primary : tints.neutral }]}
          >
            <Text bold={isSelected} color={isSelected ? 'onTone' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!scrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
