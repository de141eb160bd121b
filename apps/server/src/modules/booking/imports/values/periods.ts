import { DAY, formatChinaTime, HOUR, MINUTE, parseTimestamp, toInstant } from '@coldchain/domain';

import { readLeadingDate } from './dates';
import { normalizeValue } from './normalize-value';

/** Whichever parts a cell states, in China. `startMs` and `endMs` count from midnight. */
export interface Period {
  date?: string;
  startMs?: number;
  endDate?: string;
  endMs?: number;
}

const HALF_DAY = DAY / 2;

const WEEKDAY_PATTERN = /\(?(?:周|星期)[一二三四五六日天]\)?/g;
const DEADLINE_PATTERN = /^(?:by|before) | ?[之以]?前$/;
const SEPARATOR_PATTERN = /^ ?(?:-+|[~至到]|to) ?(?:次日)?/;
const TIME_PATTERN = new RegExp(
  String.raw`^(?<prefix>凌晨|早上?|[上中下]午|傍晚|晚上?)? ?(?<hours>\d\d?)` +
    String.raw`(?::(?<minutes>[0-5]\d)(?::\d\d)?|[点时](?:(?<spokenMinutes>半|[0-5]?\d)分?)?` +
    String.raw`|(?= ?[ap]m|[-~至到]\d\d?[点时]))(?: ?(?<suffix>[ap]m))?`,
);
const HOURS_BY_DAY_PART = new Map([
  ['上午', { startMs: 8 * HOUR, endMs: 12 * HOUR }],
  ['下午', { startMs: 12 * HOUR, endMs: 18 * HOUR }],
  ['晚上', { startMs: 18 * HOUR, endMs: 22 * HOUR }],
  ['全天', {}],
]);

interface Moment {
  date?: string;
  timeMs?: number;
  /** Such as 下午 or pm. */
  dayPart?: string;
  rest: string;
}

function convertTo24Hours(hours: number, dayPart = ''): number {
  if (hours > 12) return hours;
  if (dayPart.includes('晚')) return hours < 5 ? hours + 24 : hours + 12;
  if (/下午|pm/.test(dayPart) || (dayPart === '中午' && hours < 3)) return (hours % 12) + 12;
  return /凌晨|am/.test(dayPart) ? hours % 12 : hours;
}

function readLeadingMoment(text: string, today: string): Moment {
  const { date, rest } = readLeadingDate(text, today);
  const timeText = rest.replace(/^(?:[ ,]+|t(?=\d))/, '');
  const match = TIME_PATTERN.exec(timeText);
  if (!match?.groups) return { date, rest: timeText };

  const { prefix, hours, spokenMinutes = '0', minutes = spokenMinutes, suffix } = match.groups;
  const dayPart = prefix ?? suffix;
  const timeMs =
    convertTo24Hours(Number(hours), dayPart) * HOUR + Number(minutes.replace('半', '30')) * MINUTE;
  if (Number(hours) > 24) return { date, rest: timeText };
  return { date, timeMs, dayPart, rest: timeText.slice(match[0].length) };
}

function normalizePeriod(input: string): string {
  const epochMs = parseTimestamp(input);
  // In 2027-01-12 08:00-11:00, the last part is not a UTC offset.
  const hasOffset = !Number.isNaN(epochMs) && !/-\d\d(?::?\d\d)?$/.test(input);
  const text = hasOffset ? formatChinaTime(toInstant(epochMs)) : normalizeValue(input);
  // ERPs export a date without a time as midnight.
  return text
    .replace(WEEKDAY_PATTERN, ' ')
    .replace(/^(\S+) 0?0:00:00$/, '$1')
    .trim();
}

/** Parses `1月12日`, `2027/1/12 8:00-11:00`, `明天下午2点` or `10点前`. `today` is the date in China. */
export function parsePeriod(input: string, today: string): Period | undefined {
  const text = normalizePeriod(input);
  const start = readLeadingMoment(text.replace(DEADLINE_PATTERN, ''), today);
  const { date, timeMs: startMs, rest } = start;

  const dayPartHours = startMs === undefined && HOURS_BY_DAY_PART.get(rest);
  if (dayPartHours) return { date, ...dayPartHours };
  if (date === undefined && startMs === undefined) return undefined;
  if (rest === '')
    return DEADLINE_PATTERN.test(text) ? { date, endMs: startMs } : { date, startMs };

  const end = readLeadingMoment(rest.replace(SEPARATOR_PATTERN, ''), today);
  if (!SEPARATOR_PATTERN.test(rest) || end.rest !== '') return undefined;

  const period = { date, startMs, endDate: end.date, endMs: end.timeMs };
  if (startMs === undefined || end.timeMs === undefined || end.date || end.dayPart) return period;

  // In 下午2点-5点, the part of the day applies to both times.
  const sharesDayPart = start.dayPart && end.timeMs < startMs && startMs < end.timeMs + HALF_DAY;
  return sharesDayPart ? { ...period, endMs: end.timeMs + HALF_DAY } : period;
}
