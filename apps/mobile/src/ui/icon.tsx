import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme, type ColorName, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'neutral', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().colors[color]} size={size} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 24,
}: Omit<IconProps, 'color'> & { tone?: Tone }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().tints[tone] }]}>
      <Icon icon={icon} color={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: SPACING.md, borderRadius: RADII.control } });
