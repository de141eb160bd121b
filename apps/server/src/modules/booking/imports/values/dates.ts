import { addMs, DAY, getElapsedMs, isCalendarDate } from '@coldchain/domain';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})[a-z]*\\.?`;
const TRAILING_YEAR = String.raw`(?:[-, ]+(?<year>20\d\d))?`;

const DATE_PATTERNS = [
  /^(?<year>\d{4}) ?[-/.年] ?(?<month>\d\d?) ?[-/.月] ?(?<day>\d\d?) ?[日号]?/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  /^(?<month>\d\d?) ?月 ?(?<day>\d\d?) ?[日号]?/,
  /^(?<eitherOrder>(?<month>\d\d?)[-/.](?<day>\d\d?))[-/.](?<year>\d{4})/,
  // Neither the hours 8-11点, nor the number 2.1, which may have been typed as 2.10.
  /^(?<month>\d\d?)(?:[-/]|\.(?![1-3]$))(?<day>\d\d?)(?![\d:点时]| ?[ap]m)[日号]?/,
  new RegExp(String.raw`^${MONTH_NAME} ?(?<day>\d\d?)(?!\d)${TRAILING_YEAR}`),
  new RegExp(String.raw`^(?<day>\d\d?)[- ]?${MONTH_NAME}${TRAILING_YEAR}`),
];
/** By their distance from today. */
const RELATIVE_DAY_PATTERNS = [/^(?:今[天日]|today)/, /^(?:明[天日]|tomorrow)/, /^后天/];

function formatDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Without a year, the date nearest to `today`. Undefined if `groups` give no date, or two. */
function resolveDate(groups: Record<string, string>, today: string): string | undefined {
  const month = Number(groups.month) || MONTH_NAMES.indexOf(groups.month ?? '') + 1;
  const [year, day] = [Number(groups.year), Number(groups.day)];

  if (!year) {
    const thisYear = Number(today.slice(0, 4));
    const dates = [-1, 0, 1].map((offset) => formatDate(thisYear + offset, month, day));
    return minBy(dates.filter(isCalendarDate), (date) => Math.abs(getElapsedMs(today, date)));
  }

  const dates = [formatDate(year, month, day)];
  if (groups.eitherOrder) dates.push(formatDate(year, day, month));
  const [date, otherDate] = uniq(dates.filter(isCalendarDate));
  return otherDate ? undefined : date;
}

/** Reads the date that starts the normalized `text`. Dates are in YYYY-MM-DD format. */
export function readLeadingDate(text: string, today: string): { date?: string; rest: string } {
  for (const [dayCount, pattern] of RELATIVE_DAY_PATTERNS.entries()) {
    if (!pattern.test(text)) continue;
    return { date: addMs(today, dayCount * DAY).slice(0, 10), rest: text.replace(pattern, '') };
  }

  const match = DATE_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
  const date = match?.groups && resolveDate(match.groups, today);
  return date ? { date, rest: text.slice(match[0].length) } : { rest: text };
}
