import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScroller } from './chip-scroller';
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
  const selectedChipRef = useRef<View>(null);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrollable}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} ref={isSelected ? selectedChipRef : null} collapsable={false}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colors.primary : tints.neutral },
              ]}
            >
              <Text bold={isSelected} color={isSelected ? 'onTone' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
  if (!scrollable) return chips;

  return (
    <ChipScroller selectedChipRef={selectedChipRef} selectedLabel={selectedLabel}>
      {chips}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', paddingHorizontal: SPACING.md, borderRadius: RADII.control },
});
