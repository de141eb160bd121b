import type { TemperatureRecord } from '@coldchain/domain';
import { CHART_FONT_SIZE, type ChartGeometry, type ChartPoint } from '@coldchain/presentation';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { useSensorColors } from './sensor-color';

/** A browser's default font for SVG text is a serif. */
const FONT_FAMILY = Platform.select({ web: '-apple-system, Roboto, Helvetica, Arial, sans-serif' });

interface ChartPlotProps {
  record: TemperatureRecord;
  geometry: ChartGeometry;
}

/** The static layers of the chart. Memoized, so that moving the cursor does not render them. */
export const ChartPlot = memo(function ChartPlot({ record, geometry }: ChartPlotProps): ReactNode {
  const { colors, tints } = useTheme();
  const getColor = useSensorColors(record);

  return (
    <G fill="none" strokeLinejoin="round">
      <Path testID="band" d={geometry.bandPath} fill={tints.success} />
      {geometry.gapMarks.map(({ sensorId, shadePath, barPath }) => (
        <G key={sensorId}>
          <Path
            testID="gaps"
            d={shadePath}
            fill={colors.neutral}
            fillOpacity={geometry.gapOpacity}
          />
          <Path d={barPath} fill={getColor(sensorId)} />
        </G>
      ))}
      <Path d={geometry.gridPath} stroke={colors.neutral} strokeOpacity={0.3} strokeWidth={0.5} />
      <Path
        testID="stop-marks"
        d={geometry.stopPath}
        stroke={colors.neutral}
        strokeDasharray="3 3"
      />
      {geometry.lines.map(({ sensorId, path }) => (
        <Path
          key={sensorId}
          testID="sensor-line"
          d={path}
          stroke={getColor(sensorId)}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      ))}
      <Path testID="out-of-band-points" d={geometry.outOfBandPath} fill={colors.danger} />

      {geometry.labels.map(({ text, x, y, anchor }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.neutral}
          fontFamily={FONT_FAMILY}
          fontSize={CHART_FONT_SIZE}
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
});

interface ChartCursorProps {
  plot: ChartGeometry['plot'];
  point: ChartPoint;
  color: string;
}

export function ChartCursor({ plot, point: { x, y }, color }: ChartCursorProps): ReactNode {
  const { colors } = useTheme();

  return (
    <G>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.text} />
      <Circle cx={x} cy={y} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}
