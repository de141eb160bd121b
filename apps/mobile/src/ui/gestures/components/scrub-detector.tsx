import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ScrubOverlayProps } from '../types';

const DRAG_THRESHOLD = 6;

/** A vertical drag fails the gesture, and so is left to the scroll view. */
export function ScrubDetector({ onScrub }: ScrubOverlayProps): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(onScrub);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onScrub);
  const hold = Gesture.LongPress().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onScrub);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, tap, hold)} touchAction="pan-y">
      <View testID="scrub-detector" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
