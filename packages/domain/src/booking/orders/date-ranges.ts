/** Every date here is a calendar date in `YYYY-MM-DD` format. */
import times from 'lodash/times';

import { addMs, DAY, formatChinaDate, parseTimestamp, type Instant } from '../../common/time';

/** Includes both ends. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export const DATE_PRESETS = ['today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth'] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(parseTimestamp(`${text}T00:00Z`));
}

function addDays(date: string, dayCount: number): string {
  return addMs(date, dayCount * DAY).slice(0, 10);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getFirstOfMonth(date: string, monthOffset = 0): string {
  const firstDay = new Date(date);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthOffset, 1);
  return firstDay.toISOString().slice(0, 10);
}

function getWholeMonth(date: string, monthOffset = 0): DateRange {
  return {
    fromDate: getFirstOfMonth(date, monthOffset),
    toDate: addDays(getFirstOfMonth(date, monthOffset + 1), -1),
  };
}

export function listDatesOfMonth(date: string): string[] {
  const { fromDate, toDate } = getWholeMonth(date);
  return times(new Date(toDate).getUTCDate(), (index) => addDays(fromDate, index));
}

/** The presets' ranges, relative to the date in China at `now`. */
export function getPresetRanges(now: Instant): Record<DatePreset, DateRange> {
  const today = formatChinaDate(now);
  const yesterday = addDays(today, -1);

  return {
    today: { fromDate: today, toDate: today },
    yesterday: { fromDate: yesterday, toDate: yesterday },
    last7Days: { fromDate: addDays(today, -6), toDate: today },
    thisMonth: getWholeMonth(today),
    lastMonth: getWholeMonth(today, -1),
  };
}
