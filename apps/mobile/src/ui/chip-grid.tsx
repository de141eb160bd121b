import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { Row } from './layout';
import { Caption } from './text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipGridProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Limits the number of chips per row. */
  minChipWidth?: DimensionValue;
}

/** Compact chips that stretch to fill each row. */
export function ChipGrid<Value>(props: ChipGridProps<Value>): ReactNode {
  const { colors, tints } = useTheme();

  return (
    <Row role="radiogroup" aria-label={props.label} gap="xs" wrap>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        const backgroundColor = isSelected ? colors.primary : tints.neutral;

        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.chip, { backgroundColor, flexBasis: props.minChipWidth }]}
          >
            <Caption bold centered color={isSelected ? 'onTone' : 'text'}>
              {label}
            </Caption>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADII.control },
});
