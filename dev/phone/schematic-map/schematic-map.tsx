import { useTheme, type MapViewProps } from '@coldchain/mobile';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapControls } from './map-controls';
import { MapDrawing } from './map-drawing';
import { fitViewport, type Size, type Viewport } from './viewport';

/** A stand-in for the Baidu map that draws the scene among the bundled cities. */
export function SchematicMap({ scene, onPress }: MapViewProps): ReactNode {
  const backgroundColor = useTheme().tints.primary;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [userViewport, setUserViewport] = useState<Viewport>();
  const viewport = userViewport ?? fitViewport(scene.focus, size);
  const isMeasured = size.width > 0;

  return (
    <View
      style={[styles.map, { backgroundColor }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View aria-hidden>{isMeasured && <MapDrawing scene={scene} viewport={viewport} />}</View>
      {isMeasured && onPress && (
        <MapControls viewport={viewport} onChange={setUserViewport} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, userSelect: 'none' } });
