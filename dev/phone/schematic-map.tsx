import type { Point } from '@coldchain/domain';
import { useTheme, type MapViewProps } from '@coldchain/mobile';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';

const PADDING = 32;
const GRID_LINES = [0.2, 0.4, 0.6, 0.8];
const MIN_SPAN_DEGREES = 0.3;

interface Size {
  width: number;
  height: number;
}

function measureRange(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

function createProjection(
  points: Point[],
  { width, height }: Size,
): (point: Point) => [number, number] {
  const lat = measureRange(points.map((point) => point.lat));
  const lng = measureRange(points.map((point) => point.lng));
  const scale = Math.min((width - 2 * PADDING) / lng.span, (height - 2 * PADDING) / lat.span);

  return (point) => [
    width / 2 + (point.lng - lng.center) * scale,
    height / 2 - (point.lat - lat.center) * scale,
  ];
}

/** A stand-in for the Baidu map that draws the route on a blank grid. */
export function SchematicMap({ route, vehicle }: MapViewProps): ReactNode {
  const { colors, tints } = useTheme();
  const [size, setSize] = useState<Size>({ width: 320, height: 200 });
  const projectPoint = createProjection(vehicle ? [...route, vehicle] : route, size);
  const toTranslation = (point: Point): string => `translate(${projectPoint(point).join(' ')})`;

  return (
    <View
      style={{ flex: 1, backgroundColor: tints.primary }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        {GRID_LINES.map((fraction) => (
          <G key={fraction} stroke={colors.surface} opacity={0.7}>
            <Line x1={size.width * fraction} x2={size.width * fraction} y2={size.height} />
            <Line y1={size.height * fraction} y2={size.height * fraction} x2={size.width} />
          </G>
        ))}
        <Polyline
          points={route.map(projectPoint).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
        {route.map((point, index) => (
          <G key={index} transform={toTranslation(point)}>
            <Circle
              r={index === 0 ? 7 : 10}
              fill={colors.surface}
              stroke={colors.primary}
              strokeWidth={2}
            />
            <Text
              y={4}
              fontSize={12}
              fontFamily="sans-serif"
              textAnchor="middle"
              fill={colors.primary}
            >
              {index || ''}
            </Text>
          </G>
        ))}
        {vehicle && (
          <G testID="vehicle-marker" transform={toTranslation(vehicle)} fill={colors.success}>
            <Circle r={16} opacity={0.25} />
            <Circle r={8} stroke={colors.surface} strokeWidth={2} />
          </G>
        )}
      </Svg>
    </View>
  );
}
