/**
 * A timestamp in `Date#toISOString` format. Code, database driver and API all use this one
 * format, so instants compare and sort as plain strings.
 */
export type Instant = string;

/** Both ends are inclusive. */
export interface TimeRange {
  from: Instant;
  to: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** China has kept UTC+8 all year round since 1991. */
const CHINA_OFFSET = 8 * HOUR;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function getElapsedMs(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function isInRange(instant: Instant, { from, to }: TimeRange): boolean {
  return from <= instant && instant <= to;
}

/** `2027-02-01 00:30:00`: the wall clock in China, whatever the zone of this device. */
export function formatChinaTime(instant: Instant): string {
  return formatChinaTimeMs(Date.parse(instant));
}

export function formatChinaTimeMs(epochMs: number): string {
  return toInstant(epochMs + CHINA_OFFSET)
    .slice(0, 19)
    .replace('T', ' ');
}

export function formatChinaDate(instant: Instant): string {
  return formatChinaTime(instant).slice(0, 10);
}

export function parseChinaDate(date: string): Instant {
  return toInstant(Date.parse(date) - CHINA_OFFSET);
}

const ISO_TIMESTAMP =
  /^[12]\d{3}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

/** Rewrites the other spellings that ISO 8601 and RFC 3339 allow, such as `+0800` and `+08`. */
function normalizeTimestamp(text: string): string {
  return text
    .toUpperCase()
    .replace(' ', 'T')
    .replace(',', '.')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);
}

function parseIsoTimestamp(text: string): number {
  if (!ISO_TIMESTAMP.test(text)) return Number.NaN;

  const day = Number(text.slice(8, 10));
  const isValidDay = day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
  return isValidDay ? Date.parse(text) : Number.NaN;
}

/**
 * Parses an ISO 8601 timestamp with a UTC offset into epoch milliseconds. Unlike `Date.parse`, it
 * returns NaN for a missing offset and for a day that the month does not have.
 */
export function parseTimestamp(text: string): number {
  const epochMs = parseIsoTimestamp(text);
  return Number.isNaN(epochMs) ? parseIsoTimestamp(normalizeTimestamp(text)) : epochMs;
}
