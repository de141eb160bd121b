/** A gap is shaded over the plot's height, and underlined in its sensor's own lane below the plot. */
import type { SensorSeries } from '@coldchain/domain';
import maxBy from 'lodash/maxBy';

import { buildBoxPath, type Box } from './box';
import { CHART_FONT_SIZE, type ChartLabel, type Scale } from './chart-labels';

const LANE_HEIGHT = 5;
const BAR_HEIGHT = 4;
/** Further sensors share lanes and have no label. */
const MAX_LANE_COUNT = 8;
const LABEL_LINE_HEIGHT = 13;

export interface GapMarks {
  sensorId: string;
  shadePath: string;
  barPath: string;
  /** The sensor's name inside its widest gap, if it fits. */
  label?: ChartLabel;
}

function listSeriesWithGaps(series: SensorSeries[]): SensorSeries[] {
  return series.filter(({ gaps }) => gaps.length > 0);
}

export function computeGapLanesHeight(series: SensorSeries[]): number {
  return Math.min(listSeriesWithGaps(series).length, MAX_LANE_COUNT) * LANE_HEIGHT;
}

function buildGapLabel(text: string, boxes: Box[], index: number): ChartLabel | undefined {
  const box = maxBy(boxes, ({ left, right }) => right - left);
  if (!box || index >= MAX_LANE_COUNT) return undefined;

  const { left, right, top } = box;
  if (right - left < text.length * CHART_FONT_SIZE) return undefined;
  return {
    text,
    x: (left + right) / 2,
    y: top + (index + 1) * LABEL_LINE_HEIGHT,
    anchor: 'middle',
  };
}

/** One entry per sensor that has a gap. */
export function buildGapMarks(series: SensorSeries[], plot: Box, scaleX: Scale): GapMarks[] {
  return listSeriesWithGaps(series).map(({ sensorId, gaps }, index) => {
    const top = plot.bottom + (index % MAX_LANE_COUNT) * LANE_HEIGHT;
    const lane = { top, bottom: top + BAR_HEIGHT };
    const boxes = gaps.map(({ from, to }) => ({
      ...plot,
      left: scaleX(Date.parse(from)),
      right: scaleX(Date.parse(to)),
    }));

    return {
      sensorId,
      shadePath: boxes.map(buildBoxPath).join(''),
      barPath: boxes.map((box) => buildBoxPath({ ...box, ...lane })).join(''),
      label: buildGapLabel(sensorId, boxes, index),
    };
  });
}
