import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Heading } from './text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

function useCardStyle(): ViewProps['style'] {
  const { colors, cardShadow } = useTheme();
  return [styles.card, { backgroundColor: colors.surface, boxShadow: cardShadow }];
}

export function Card({
  title,
  children,
  style,
  ...props
}: ViewProps & { title?: string }): ReactNode {
  return (
    <View
      role={title ? 'group' : undefined}
      aria-label={title}
      {...props}
      style={[useCardStyle(), style]}
    >
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable {...props} style={[useCardStyle(), style]} />;
}

/** A deep blue card. Its text uses the `onBrand` colors. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.card, styles.hero, { backgroundColor: useTheme().colors.brand }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  hero: { gap: SPACING.sm, padding: 20 },
});
