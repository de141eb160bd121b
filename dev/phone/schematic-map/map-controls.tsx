import type { Point } from '@coldchain/domain';
import { Button, defineStrings, useTheme } from '@coldchain/mobile';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import {
  measureDistance,
  panViewport,
  unprojectPixel,
  zoomViewport,
  type Pixel,
  type Viewport,
} from './viewport';

const MIN_DRAG_DISTANCE = 6;
const ZOOM_FACTOR = 2;

const useStrings = defineStrings({
  zoomIn: { en: 'Zoom in', zh: '放大' },
  zoomOut: { en: 'Zoom out', zh: '缩小' },
});

interface Gesture {
  startPixel: Pixel;
  startViewport: Viewport;
  isDrag: boolean;
}

interface MapControlsProps {
  viewport: Viewport;
  onChange: (viewport: Viewport) => void;
  onPress: (point: Point) => void;
}

function getPagePixel({ nativeEvent }: GestureResponderEvent): Pixel {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

function GestureLayer({ viewport, onChange, onPress }: MapControlsProps): ReactNode {
  const gestureRef = useRef<Gesture>(null);

  function startGesture(event: GestureResponderEvent): void {
    gestureRef.current = {
      startPixel: getPagePixel(event),
      startViewport: viewport,
      isDrag: false,
    };
  }

  function updateGesture(event: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    if (!gesture) return;

    const { startPixel, startViewport } = gesture;
    const pixel = getPagePixel(event);
    gesture.isDrag ||= measureDistance(startPixel, pixel) >= MIN_DRAG_DISTANCE;
    if (gesture.isDrag)
      onChange(
        panViewport(startViewport, { x: pixel.x - startPixel.x, y: pixel.y - startPixel.y }),
      );
  }

  function endGesture({ nativeEvent }: GestureResponderEvent): void {
    if (gestureRef.current?.isDrag) return;
    onPress(unprojectPixel(viewport, { x: nativeEvent.locationX, y: nativeEvent.locationY }));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={updateGesture}
      onResponderRelease={endGesture}
    />
  );
}

/** Covers the map: a drag pans it, a tap calls `onPress`, and two buttons zoom it. */
export function MapControls(props: MapControlsProps): ReactNode {
  const t = useStrings();
  const { colors, cardShadow } = useTheme();
  const zoomBy = (factor: number): void => props.onChange(zoomViewport(props.viewport, factor));

  return (
    <>
      <GestureLayer {...props} />
      <View style={[styles.zoom, { backgroundColor: colors.surface, boxShadow: cardShadow }]}>
        <Button
          variant="plain"
          label="+"
          aria-label={t('zoomIn')}
          onPress={() => zoomBy(ZOOM_FACTOR)}
        />
        <Button
          variant="plain"
          label="−"
          aria-label={t('zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: 12, bottom: 12, borderRadius: 12 },
});
