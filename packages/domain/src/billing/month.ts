import type { Language } from '@coldchain/domain';

import { formatChinaDate, parseChinaDate, type Instant } from '../common/time';

/** A calendar month in China Standard Time, such as `2027-02`. */
export type Month = string;

export const MONTH_PATTERN = /^2\d{3}-(?:0[1-9]|1[0-2])$/;

const ENGLISH_MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export function getChinaMonth(instant: Instant): Month {
  return formatChinaDate(instant).slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + count);
  return firstDay.toISOString().slice(0, 7);
}

/** `start` is inclusive and `end` exclusive. */
export function getMonthRange(month: Month): { start: Instant; end: Instant } {
  return { start: parseChinaDate(`${month}-01`), end: parseChinaDate(`${addMonths(month, 1)}-01`) };
}

/** `February 2027` or `2027年2月`. */
export function formatMonth(month: Month, language: Language): string {
  const year = month.slice(0, 4);
  const monthNumber = Number(month.slice(5));
  return language === 'zh'
    ? `${year}年${monthNumber}月`
    : `${ENGLISH_MONTH_NAMES[monthNumber - 1]} ${year}`;
}
