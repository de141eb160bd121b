import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII, SPACING, useTheme, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: 'primary' | 'danger';
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading,
  isInert,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const backgrounds = { filled: colors[tone], tinted: tints[tone], plain: undefined };
  const backgroundColor = disabled && variant !== 'plain' ? tints.neutral : backgrounds[variant];
  const enabledColor = variant === 'filled' ? 'onTone' : tone;
  const color = disabled ? 'neutral' : enabledColor;

  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading || isInert}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <Text bold centered color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps, Pick<ButtonProps, 'isInert'> {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color = 'text',
  isInert,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...props}
      disabled={props.disabled || isInert}
      aria-label={label}
      style={[styles.iconButton, style]}
    >
      <Icon icon={icon} color={props.disabled ? 'border' : color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  iconButton: { alignItems: 'center' },
});
