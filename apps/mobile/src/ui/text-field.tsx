import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES } from './font-scale';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, FieldError, Text } from './text';
import { RADII, SPACING, TEXT_SIZES, useTheme } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** Shown inside the field, before the text. */
  icon?: LucideIcon;
  /** Shown inside the field, after the text. */
  unit?: string;
  /** A control inside the field, after the text. */
  accessory?: ReactNode;
  hint?: string;
  error?: string | false | null;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  unit,
  accessory,
  hint,
  error,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <Column gap="xs">
      {!isLabelHidden && <Caption bold>{label}</Caption>}
      <Row
        style={[
          styles.frame,
          icon && styles.frameWithIcon,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          {...props}
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          placeholderTextColor={colors.neutral}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
        />
        {unit !== undefined && (
          <Text color="neutral" style={styles.unit}>
            {unit}
          </Text>
        )}
        {accessory}
      </Row>
      <FieldError>{error}</FieldError>
      {hint !== undefined && !error && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.control },
  frameWithIcon: { gap: 0, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    fontSize: TEXT_SIZES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, verticalAlign: 'top' },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
});
