import { useLanguage, useTheme, type MapScene } from '@coldchain/mobile';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Polyline, SvgXml, Text } from 'react-native-svg';

import { buildLinkPath, isLabelUnclipped, listLandmarks, type Landmark } from './landmarks';
import { projectPoint, type Viewport } from './viewport';

function LandmarkLabel({ landmark }: { landmark: Landmark }): ReactNode {
  const { colors } = useTheme();
  const { x, y, name, isCity } = landmark;

  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={isCity ? 3.5 : 2}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Text
        y={isCity ? 23 : 15}
        fill={isCity ? colors.text : colors.neutral}
        fontFamily="sans-serif"
        fontSize={isCity ? 12 : 10}
        textAnchor="middle"
      >
        {name}
      </Text>
    </G>
  );
}

export function MapDrawing({
  scene,
  viewport,
}: {
  scene: MapScene;
  viewport: Viewport;
}): ReactNode {
  const { colors } = useTheme();
  const landmarks = listLandmarks(viewport, scene.path, useLanguage());
  const pathPixels = scene.path.map((point) => projectPoint(viewport, point));

  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path d={buildLinkPath(landmarks)} stroke={colors.surface} strokeWidth={2.5} opacity={0.8} />
      <Polyline
        points={pathPixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {landmarks
        .filter((landmark) => isLabelUnclipped(landmark, viewport))
        .map((landmark) => (
          <LandmarkLabel key={landmark.code} landmark={landmark} />
        ))}
      {scene.markers.map(({ id, point, icon }) => {
        const { x, y } = projectPoint(viewport, point);
        const transform = `translate(${x - icon.size / 2} ${y - icon.size / 2})`;

        return (
          <G key={id} testID={`${id}-marker`} transform={transform}>
            <SvgXml xml={icon.svg} />
          </G>
        );
      })}
    </Svg>
  );
}
