/** Both bars have a maximum height, so that large text or the keyboard leaves room for the content. */
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, useTheme } from './theme';

/** A scroll view would clip the focus ring of its first control. */
const FOCUS_RING_WIDTH = 2;

export function PinnedSubheader({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.subheader}
      contentContainerStyle={styles.subheaderContent}
    >
      {children}
    </ScrollView>
  );
}

/** On overflow it shows its end, where the main action is. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pinned-footer"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.border }]}
      contentContainerStyle={styles.footerContent}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  subheader: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', marginTop: -FOCUS_RING_WIDTH },
  subheaderContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: FOCUS_RING_WIDTH,
    paddingBottom: SPACING.sm,
  },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
