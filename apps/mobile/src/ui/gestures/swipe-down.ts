import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  type GestureResponderHandlers,
  type PanResponderGestureState,
} from 'react-native';

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 80;
/** In points per millisecond. */
const SWIPE_VELOCITY = 0.8;
const RETURN_ANIMATION = { toValue: 0, duration: 300, useNativeDriver: Platform.OS !== 'web' };

interface SwipeDown {
  /** Follows the finger, and returns to 0 after the gesture. */
  offsetY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

function isSwipe({ dy, vy }: PanResponderGestureState): boolean {
  return dy > SWIPE_DISTANCE || (dy > ACTIVATION_DISTANCE && vy > SWIPE_VELOCITY);
}

/** Returns a function with a stable identity that calls the latest `callback`. */
function useLatestCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}

export function useSwipeDown(isEnabled: boolean, onSwipe: () => void): SwipeDown {
  const [offsetY] = useState(() => new Animated.Value(0));
  // A new `PanResponder` would lose the distance of the gesture in progress.
  const handleSwipe = useLatestCallback(onSwipe);

  const { panHandlers } = useMemo(() => {
    const resetOffset = (): void => Animated.timing(offsetY, RETURN_ANIMATION).start();

    return PanResponder.create({
      // A `Modal` claims any touch that its content does not claim at the start.
      onStartShouldSetPanResponder: () => isEnabled,
      // Takes over a touch that started on a button.
      onMoveShouldSetPanResponder: (_event, { dy }) => isEnabled && dy > ACTIVATION_DISTANCE,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => offsetY.setValue(Math.max(0, dy)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease(_event, gesture) {
        resetOffset();
        if (isSwipe(gesture)) handleSwipe();
      },
    });
  }, [isEnabled, offsetY, handleSwipe]);

  return { offsetY, panHandlers };
}
