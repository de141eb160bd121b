import { getTempLimits, isOutOfBand, toInstant, type TemperatureRecord } from '@coldchain/domain';
import {
  buildChartGeometry,
  findNearestPoint,
  formatCelsius,
  type ChartPoint,
  type ChartStop,
} from '@coldchain/presentation';
import sumBy from 'lodash/sumBy';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/badge';
import { useLabelScale } from '../../ui/font-scale';
import { ScrubOverlay } from '../../ui/gestures/scrub-overlay';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ChartLegend } from './chart-legend';
import { ChartCursor, ChartPlot } from './chart-plot';
import { useSensorColors } from './sensor-color';
import { useTemperatureStrings } from './strings';

const CHART_HEIGHT = 250;

function PointReadout({ point, isOutside }: { point: ChartPoint; isOutside: boolean }): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime } = useFormat();

  return (
    <>
      <Row wrap>
        <Text size="title" color={isOutside ? 'danger' : 'text'}>
          {formatCelsius(point.celsius)}
        </Text>
        {isOutside && <Badge tone="danger" label={t('outOfRange')} />}
      </Row>
      <Caption
        numberOfLines={1}
      >{`${formatDateTime(toInstant(point.timeMs))} · ${point.sensorId}`}</Caption>
    </>
  );
}

function RangeReadout({
  record,
  isEmpty,
}: {
  record: TemperatureRecord;
  isEmpty: boolean;
}): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime } = useFormat();

  return (
    <>
      <Text
        bold
      >{`${formatDateTime(record.range.from)} – ${formatDateTime(record.range.to)}`}</Text>
      <Caption color={isEmpty ? 'warning' : 'neutral'}>
        {t(isEmpty ? 'noReadingsInRange' : 'touchHint')}
      </Caption>
    </>
  );
}

interface TemperatureChartProps {
  record: TemperatureRecord;
  stops: readonly ChartStop[];
  hiddenSensorIds?: readonly string[];
}

/** Presentational: it fetches nothing and needs no session. */
export function TemperatureChart({
  record,
  stops,
  hiddenSensorIds,
}: TemperatureChartProps): ReactNode {
  const t = useTemperatureStrings();
  const language = useLanguage();
  const { colors } = useTheme();
  const getColor = useSensorColors(record);
  // SVG text ignores the system's font size, so the whole chart is scaled through its `viewBox`.
  const scale = useLabelScale();
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint>();

  const series = useMemo(
    () => record.series.filter(({ sensorId }) => !hiddenSensorIds?.includes(sensorId)),
    [record, hiddenSensorIds],
  );
  const geometry = useMemo(
    () =>
      width
        ? buildChartGeometry(
            { ...record, series },
            { width: width / scale, height: CHART_HEIGHT, stops, language },
          )
        : undefined,
    [record, series, width, scale, stops, language],
  );

  const point = touchedPoint && geometry?.locatePoint(touchedPoint);
  const isOutside = point !== undefined && isOutOfBand(point.celsius, getTempLimits(record));
  const label = t('chartLabel', {
    count: sumBy(series, ({ statistics }) => statistics.outOfBandCount),
  });

  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Column testID="chart-readout" style={styles.readout}>
        {point ? (
          <PointReadout point={point} isOutside={isOutside} />
        ) : (
          <RangeReadout
            record={record}
            isEmpty={series.every(({ segments }) => segments.length === 0)}
          />
        )}
      </Column>

      <View accessible role="img" aria-label={label} style={{ height: CHART_HEIGHT * scale }}>
        {geometry && (
          <Svg
            width={width}
            height={CHART_HEIGHT * scale}
            viewBox={`0 0 ${width / scale} ${CHART_HEIGHT}`}
            style={styles.canvas}
          >
            <ChartPlot record={record} geometry={geometry} />
            {point && (
              <ChartCursor
                plot={geometry.plot}
                point={point}
                color={isOutside ? colors.danger : getColor(point.sensorId)}
              />
            )}
          </Svg>
        )}
        <ScrubOverlay
          onScrub={({ x, y }) =>
            setTouchedPoint(
              findNearestPoint(geometry?.points ?? [], { x: x / scale, y: y / scale }),
            )
          }
        />
      </View>

      {geometry && <ChartLegend record={record} geometry={geometry} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: 46, justifyContent: 'space-between' },
  canvas: { pointerEvents: 'none' },
});
