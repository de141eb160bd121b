import type { ImportDefaults } from '@coldchain/contract';
import {
  addMs,
  DAY,
  findWindowProblem,
  formatChinaDate,
  MINUTE,
  parseChinaDate,
  SLOT_DURATION,
  suggestEarliestWindow,
  type Instant,
  type PickupWindow,
} from '@coldchain/domain';
import defaults from 'lodash/defaults';

import { parsePeriod, type Period } from '../values/periods';
import { EMPTY_READING, listTexts, reportProblem, type Cell, type Reading } from './reading';

const WORKING_HOURS = { startTime: '08:00', endTime: '18:00' };
/** 22:00-02:00 ends on the next day, whereas 11:00-08:00 is reversed. */
const MAX_OVERNIGHT_DURATION = DAY / 2;

export interface TimeContext {
  now: Instant;
  pickupDate?: string;
  pickupHours?: ImportDefaults['pickupHours'];
}

/** Combines cells such as a date and a time. Undefined if one is unreadable. */
export function combinePeriods(texts: string[], now: Instant): Period | undefined {
  const periods = texts.map((text) => parsePeriod(text, formatChinaDate(now)));
  if (periods.includes(undefined)) return undefined;
  return periods.reduce<Period>((combined, period) => defaults(combined, period), {});
}

function toChinaInstant(date: string, timeMs: number): Instant {
  return addMs(parseChinaDate(date), timeMs);
}

function parseClockTime(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`);
}

/** For a date without a time. Today's window starts no earlier than a truck can be booked. */
function buildDayWindow(date: string, endDate: string, context: TimeContext): PickupWindow {
  const { startTime, endTime } = context.pickupHours ?? WORKING_HOURS;
  const windowStart = toChinaInstant(date, parseClockTime(startTime));
  const windowEnd = toChinaInstant(
    endDate,
    parseClockTime(endTime) + (endTime > startTime ? 0 : DAY),
  );

  const earliestStart = suggestEarliestWindow(context.now).windowStart;
  const hasStarted = windowStart < earliestStart && earliestStart < windowEnd;
  return { windowStart: hasStarted ? earliestStart : windowStart, windowEnd };
}

function buildWindow(date: string, period: Period, context: TimeContext): PickupWindow {
  const { startMs, endMs, endDate = date } = period;
  const dayWindow = buildDayWindow(date, endDate, context);
  if (endDate !== date) {
    return {
      windowStart: startMs === undefined ? dayWindow.windowStart : toChinaInstant(date, startMs),
      windowEnd: endMs === undefined ? dayWindow.windowEnd : toChinaInstant(endDate, endMs),
    };
  }

  const fromMs = startMs ?? (endMs === undefined ? undefined : endMs - SLOT_DURATION);
  if (fromMs === undefined) return dayWindow;

  const toMs = endMs ?? fromMs + SLOT_DURATION;
  const isOvernight = !period.endDate && toMs + DAY - fromMs <= MAX_OVERNIGHT_DURATION;
  return {
    windowStart: toChinaInstant(date, fromMs),
    windowEnd: toChinaInstant(date, isOvernight ? toMs + DAY : toMs),
  };
}

/** A window that cannot be booked stays in the draft, beside its problem. */
export function readPickupWindow(cells: Cell[], context: TimeContext): Reading {
  const startTexts = listTexts(cells, 'pickupTime');
  const endTexts = listTexts(cells, 'pickupEndTime');
  const texts = [...startTexts, ...endTexts];
  const start = combinePeriods(startTexts, context.now);
  const end = combinePeriods(endTexts, context.now);
  if (!start || !end) return reportProblem('unreadable', 'windowStart', texts);

  const date = start.date ?? end.date ?? context.pickupDate;
  if (!date) return EMPTY_READING;

  const period = defaults({ endDate: end.date, endMs: end.endMs ?? end.startMs }, start);
  const window = buildWindow(date, period, context);
  const code = findWindowProblem(window, context.now);
  const cellText = texts.join(' ') || date;
  return { draft: window, problems: code ? [{ code, field: 'windowStart', cellText }] : [] };
}

/** A date without a time means the end of that day. A time without a date could be on any day. */
export function readLatestArrival(cells: Cell[], now: Instant): Reading {
  const texts = listTexts(cells, 'latestArrival');
  if (texts.length === 0) return EMPTY_READING;

  const { date, endDate = date, startMs, endMs = startMs } = combinePeriods(texts, now) ?? {};
  if (!endDate) return reportProblem('unreadable', 'latestArrivalAt', texts);
  return {
    draft: { latestArrivalAt: toChinaInstant(endDate, endMs ?? DAY - MINUTE) },
    problems: [],
  };
}
