import uniqBy from 'lodash/uniqBy';

/** A range of UTF-16 indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** `pattern` must have the `g` flag. */
export function findSpans(text: string, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function dedupeSpans(spans: Span[]): Span[] {
  return uniqBy(spans, ({ start, end }) => `${start}-${end}`);
}

export function sliceSpan(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

/** Overwrites `spans` with `filler`, so that every index into `text` stays valid. */
export function maskSpans(text: string, spans: readonly Span[], filler = ' '): string {
  return spans.reduce(
    (masked, { start, end }) => masked.slice(0, start).padEnd(end, filler) + masked.slice(end),
    text,
  );
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Whether `second` follows `first` with only spaces and punctuation between them in `text`. */
export function isFollowedBy(text: string, first: Span, second: Span): boolean {
  return first.end <= second.start && !hasLetterOrDigit(text.slice(first.end, second.start));
}

export function isAdjacent(text: string, first: Span, second: Span): boolean {
  return isFollowedBy(text, first, second) || isFollowedBy(text, second, first);
}

/** Builds a global, case-insensitive pattern. At one index, the earliest alternative wins. */
export function joinPatterns(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), 'giu');
}
