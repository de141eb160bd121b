/** Lays out the temperature chart as SVG paths and labels, which the app and the PDF both draw. */
import {
  getTempLimits,
  isInRange,
  isOutOfBand,
  MINUTE,
  toInstant,
  type Language,
  type Sample,
  type TemperatureRecord,
  type TempLimits,
} from '@coldchain/domain';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import minBy from 'lodash/minBy';

import { buildBoxPath, type Box } from './box';
import { buildGapMarks, computeGapLanesHeight, type GapMarks } from './chart-gaps';
import {
  buildStopMarks,
  buildTimeLabels,
  buildTransferLabels,
  buildValueLabels,
  type ChartLabel,
  type ChartStop,
  type Scale,
} from './chart-labels';
import { listTickTimesMs } from './time-ticks';

const MARGINS = { top: 24, right: 14, bottom: 38, left: 36 };
const MIN_TIME_SPAN_MS = 5 * MINUTE;
const MIN_TIME_TICK_SPACING = 56;
const VALUE_TICK_COUNT = 5;
const VALUE_PADDING_CELSIUS = 1;
const OUT_OF_BAND_RADIUS = 2.5;
const ISOLATED_POINT_RADIUS = 1;
const TOUCH_RADIUS = 8;
const TOTAL_GAP_OPACITY = 0.2;

interface ChartOptions {
  width: number;
  height: number;
  stops: readonly ChartStop[];
  language: Language;
}

interface Coordinates {
  x: number;
  y: number;
}

export type ChartPoint = Coordinates & Sample & { sensorId: string };

export interface ChartGeometry {
  plot: Box;
  bandPath: string;
  gapMarks: GapMarks[];
  /** Of one sensor's shade. The shades add up where gaps overlap. */
  gapOpacity: number;
  gridPath: string;
  /** A vertical line at each stop and each transfer. */
  stopPath: string;
  outOfBandPath: string;
  lines: { sensorId: string; path: string }[];
  labels: ChartLabel[];
  points: ChartPoint[];
  /** Positions a point of an earlier geometry. Undefined if its sensor or time is not shown. */
  locatePoint: (point: ChartPoint) => ChartPoint | undefined;
}

function buildCirclePath({ x, y }: Coordinates, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${x},${y}m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** A segment of one reading has no length, so it is drawn as a dot. */
function buildSegmentPath(points: ChartPoint[]): string {
  const [firstPoint] = points;
  if (firstPoint && points.length === 1) return buildCirclePath(firstPoint, ISOLATED_POINT_RADIUS);
  return line()(points.map(({ x, y }) => [x, y])) ?? '';
}

function buildBandPath({ min, max }: TempLimits, plot: Box, scaleY: Scale): string {
  if (!Number.isFinite(max)) return '';

  const bottom = Number.isFinite(min) ? scaleY(min) : plot.bottom;
  return buildBoxPath({ ...plot, top: scaleY(max), bottom });
}

/** The domain holds every reading and the finite limits. */
function createValueScale(
  { series }: TemperatureRecord,
  { min, max }: TempLimits,
  plot: Box,
): Scale {
  const values = [
    ...[min, max].filter(Number.isFinite),
    ...series.flatMap(({ segments }) => segments.flat()).map(({ celsius }) => celsius),
  ];
  return scaleLinear(
    [Math.min(...values) - VALUE_PADDING_CELSIUS, Math.max(...values) + VALUE_PADDING_CELSIUS],
    [plot.bottom, plot.top],
  ).nice(VALUE_TICK_COUNT);
}

function isInRecord(
  { sensorId, timeMs }: ChartPoint,
  { range, series }: TemperatureRecord,
): boolean {
  return isInRange(toInstant(timeMs), range) && series.some((other) => other.sensorId === sensorId);
}

export function buildChartGeometry(
  record: TemperatureRecord,
  { width, height, stops, language }: ChartOptions,
): ChartGeometry {
  const { range, series, transferTimes = [] } = record;
  const limits = getTempLimits(record);
  const frame = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const plot = { ...frame, bottom: frame.bottom - computeGapLanesHeight(series) };
  const fromMs = Date.parse(range.from);
  const toMs = Math.max(Date.parse(range.to), fromMs + MIN_TIME_SPAN_MS);
  const scaleX = scaleLinear([fromMs, toMs], [plot.left, plot.right]);
  const scaleY = createValueScale(record, limits, plot);

  const valueTicks = scaleY.ticks(VALUE_TICK_COUNT).filter(Number.isInteger);
  const timeTicks = listTickTimesMs(fromMs, toMs, (plot.right - plot.left) / MIN_TIME_TICK_SPACING);
  const gapMarks = buildGapMarks(series, plot, scaleX);
  const stopMarks = buildStopMarks(stops, range, scaleX);
  const numberedMarks = stops.length > 1 ? stopMarks : [];
  const transferMarks = transferTimes.map((at) => ({ x: scaleX(Date.parse(at)) }));

  const toPoint = ({ timeMs, celsius }: Sample, sensorId: string): ChartPoint => ({
    sensorId,
    timeMs,
    celsius,
    x: scaleX(timeMs),
    y: scaleY(celsius),
  });
  const toPoints = (samples: Sample[], sensorId: string): ChartPoint[] =>
    samples.map((sample) => toPoint(sample, sensorId));
  const points = series.flatMap(({ segments, sensorId }) => toPoints(segments.flat(), sensorId));

  return {
    plot,
    points,
    locatePoint: (point) =>
      isInRecord(point, record) ? toPoint(point, point.sensorId) : undefined,
    bandPath: buildBandPath(limits, plot, scaleY),
    gapMarks,
    gapOpacity: TOTAL_GAP_OPACITY / Math.max(gapMarks.length, 1),
    gridPath: valueTicks
      .map((celsius) => `M${plot.left},${scaleY(celsius)}H${plot.right}`)
      .join(''),
    stopPath: [...stopMarks, ...transferMarks]
      .map(({ x }) => `M${x},${plot.top - 4}V${plot.bottom}`)
      .join(''),
    outOfBandPath: points
      .filter(({ celsius }) => isOutOfBand(celsius, limits))
      .map((point) => buildCirclePath(point, OUT_OF_BAND_RADIUS))
      .join(''),
    lines: series.map(({ sensorId, segments }) => ({
      sensorId,
      path: segments.map((samples) => buildSegmentPath(toPoints(samples, sensorId))).join(''),
    })),
    labels: [
      ...buildValueLabels(valueTicks, plot, scaleY),
      ...buildTimeLabels(timeTicks, frame, scaleX, language),
      ...gapMarks.flatMap(({ label }) => label ?? []),
      ...buildTransferLabels(transferMarks, plot, language),
      ...numberedMarks.map(({ x, text }): ChartLabel => ({
        x,
        y: plot.top - 8,
        text,
        anchor: 'middle',
      })),
    ],
  };
}

/**
 * The point to show for a touch. Among the points within `TOUCH_RADIUS` horizontally it is the
 * closest, which makes a narrow spike selectable. If there is none, it is the closest in time.
 */
export function findNearestPoint(
  points: readonly ChartPoint[],
  touch: Coordinates,
): ChartPoint | undefined {
  const getDistanceX = ({ x }: ChartPoint): number => Math.abs(x - touch.x);
  const candidates = points.filter((point) => getDistanceX(point) <= TOUCH_RADIUS);

  return (
    minBy(candidates, ({ x, y }) => Math.hypot(x - touch.x, y - touch.y)) ??
    minBy(points, getDistanceX)
  );
}
