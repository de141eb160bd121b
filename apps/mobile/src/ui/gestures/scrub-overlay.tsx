import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useGestureComponents } from './gesture-layer';
import type { ScrubOverlayProps } from './types';

/** Covers its parent, and reports the position of a tap or a horizontal drag. */
export function ScrubOverlay({ onScrub }: ScrubOverlayProps): ReactNode {
  const components = useGestureComponents();
  if (components) return <components.ScrubDetector onScrub={onScrub} />;

  const reportPosition = ({ nativeEvent }: GestureResponderEvent): void =>
    onScrub({ x: nativeEvent.locationX, y: nativeEvent.locationY });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.fallback]}
      onStartShouldSetResponder={() => true}
      onResponderMove={reportPosition}
      onResponderRelease={reportPosition}
    />
  );
}

const styles = StyleSheet.create({ fallback: { touchAction: 'pan-y', userSelect: 'none' } });
