import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Caption } from './text';
import { SPACING, useTheme, type Tone } from './theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().tints[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Caption bold color={tone}>
        {label}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
});
