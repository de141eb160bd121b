import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '../i18n/common-strings';
import { IconButton } from './button';
import { useIsWithinDoubleTap } from './double-tap';
import { Row } from './layout';
import { Heading } from './text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';

const SWIPE_ACTIVATION_DISTANCE = 10;
const SWIPE_CLOSE_DISTANCE = 80;
/** In points per second. */
const SWIPE_CLOSE_VELOCITY = 800;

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
  const offsetY = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  const swipe = Gesture.Pan()
    .withTestId('sheet-swipe')
    .runOnJS(true)
    .enabled(isClosable)
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isClosing = translationY > SWIPE_CLOSE_DISTANCE || velocityY > SWIPE_CLOSE_VELOCITY;
      offsetY.set(withTiming(0));
      if (isCompleted && isClosing) onRequestClose();
    });

  function handleBackdropTap(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onRequestClose();
  }

  return (
    // On Android a `Modal` is a separate window, outside the app's gesture root.
    <GestureHandlerRootView>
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
            swipeStyle,
          ]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onAccessibilityEscape={onRequestClose}
        >
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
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
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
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
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
