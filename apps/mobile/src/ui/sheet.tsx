import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '../i18n/common-strings';
import { IconButton } from './button';
import { useIsWithinDoubleTap } from './double-tap';
import { useSwipeDown } from './gestures/swipe-down';
import { Row } from './layout';
import { Heading } from './text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';

interface SheetProps {
  title: string;
  /** Shows the drag handle and the close button. */
  hasCloseControls: boolean;
  isClosable: boolean;
  /** Called for the close button, a tap on the backdrop, and a swipe down from the header. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The layout and gestures of a bottom sheet. It fills a `Modal`. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, hasCloseControls, isClosable, onRequestClose, children } = props;
  const t = useCommonStrings();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  // When the height changes, the backdrop or the close button can replace the tapped control.
  const isInert = useIsWithinDoubleTap(height);
  const { offsetY, panHandlers } = useSwipeDown(isClosable, onRequestClose);

  // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  function handleBackdropTap(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onRequestClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + MIN_TOUCH_SIZE }]}
    >
      <View
        testID="sheet-backdrop"
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => isClosable && !isInert}
        onResponderRelease={handleBackdropTap}
      />
      <Animated.View
        testID="sheet"
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottom },
          { transform: [{ translateY: offsetY }] },
        ]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onAccessibilityEscape={onRequestClose}
      >
        <View testID="sheet-swipe-area" style={styles.swipeArea} {...panHandlers}>
          <View
            style={[styles.dragHandle, hasCloseControls && { backgroundColor: colors.outline }]}
          />
          <Row spread style={styles.header}>
            <Heading size="title">{title}</Heading>
            {hasCloseControls && (
              <IconButton
                label={t('close')}
                icon={X}
                disabled={!isClosable}
                isInert={isInert}
                onPress={onRequestClose}
              />
            )}
          </Row>
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { backgroundColor: 'rgba(4, 10, 20, 0.6)' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // Without these, a browser scrolls the page or selects the title during a swipe.
  swipeArea: { touchAction: 'none', userSelect: 'none' },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
