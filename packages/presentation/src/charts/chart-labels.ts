import {
  isInRange,
  toInstant,
  type Instant,
  type Language,
  type TimeRange,
} from '@coldchain/domain';
import type { ScaleLinear } from 'd3-scale';

import { formatClockTime, formatMonthDay } from '../formatter';
import { RECORD_TERMS } from '../record-terms';
import type { Box } from './box';

export const CHART_FONT_SIZE = 11;
const STOP_LABEL_WIDTH = 20;
const TRANSFER_LABEL_WIDTH = 52;
/** Keeps a day label, which is wider than a clock time, inside the chart's right margin. */
const DAY_LABEL_INSET = 10;

export type Scale = ScaleLinear<number, number>;

export interface ChartLabel {
  text: string;
  x: number;
  /** The text's baseline. */
  y: number;
  anchor: 'middle' | 'end';
}

export interface ChartStop {
  seq: number;
  arrivedAt: Instant | null;
  unloadedAt: Instant | null;
}

export function buildValueLabels(ticks: number[], plot: Box, scaleY: Scale): ChartLabel[] {
  const position = { x: plot.left - 6, anchor: 'end' } as const;

  return [
    { ...position, y: CHART_FONT_SIZE, text: '°C' },
    ...ticks.map((celsius) => ({
      ...position,
      y: scaleY(celsius) + CHART_FONT_SIZE / 3,
      text: String(celsius).replace('-', '−'),
    })),
  ];
}

/** A clock time at each tick, and the day below the first tick of each day. */
export function buildTimeLabels(
  tickTimesMs: number[],
  plot: Box,
  scaleX: Scale,
  language: Language,
): ChartLabel[] {
  const labels: ChartLabel[] = [];
  let previousDay: string | undefined;

  for (const timeMs of tickTimesMs) {
    const position = { x: scaleX(timeMs), anchor: 'middle' } as const;
    const day = formatMonthDay(toInstant(timeMs), language);
    labels.push({ ...position, y: plot.bottom + 18, text: formatClockTime(toInstant(timeMs)) });
    if (day !== previousDay) {
      const x = Math.min(position.x, plot.right - DAY_LABEL_INSET);
      labels.push({ ...position, x, y: plot.bottom + 33, text: day });
    }
    previousDay = day;
  }
  return labels;
}

/** Marks the stops reached within `range`. Stops whose labels would overlap share a mark: `2–4`. */
export function buildStopMarks(
  stops: readonly ChartStop[],
  range: TimeRange,
  scaleX: Scale,
): { x: number; text: string }[] {
  const marks: { x: number; text: string; firstSeq: number }[] = [];

  for (const { seq, arrivedAt, unloadedAt } of stops) {
    const reachedAt = arrivedAt ?? unloadedAt;
    if (!reachedAt || !isInRange(reachedAt, range)) continue;

    const x = scaleX(Date.parse(reachedAt));
    const mark = marks.at(-1);
    if (mark && x - mark.x < STOP_LABEL_WIDTH) mark.text = `${mark.firstSeq}–${seq}`;
    else marks.push({ x, text: String(seq), firstSeq: seq });
  }
  return marks;
}

/** A label at the foot of each transfer's line, unless it would overlap the previous one. */
export function buildTransferLabels(
  marks: readonly { x: number }[],
  plot: Box,
  language: Language,
): ChartLabel[] {
  const text = RECORD_TERMS.transfer[language];
  const labels: ChartLabel[] = [];

  for (const mark of marks) {
    const isNearAxis = mark.x - plot.left < TRANSFER_LABEL_WIDTH;
    const x = isNearAxis ? mark.x + TRANSFER_LABEL_WIDTH / 2 : mark.x - 4;
    if (x - (labels.at(-1)?.x ?? -Infinity) < 1.5 * TRANSFER_LABEL_WIDTH) continue;

    labels.push({ text, x, y: plot.bottom - 5, anchor: isNearAxis ? 'middle' : 'end' });
  }
  return labels;
}
