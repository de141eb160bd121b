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

export function sliceSpan(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

/** Replaces `spans` with spaces, so that every index into `text` stays valid. */
export function maskSpans(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (masked, { start, end }) => masked.slice(0, start).padEnd(end) + masked.slice(end),
    text,
  );
}

/** Whether `second` follows `first` with only spaces between them in `text`. */
export function isFollowedBy(text: string, first: Span, second: Span): boolean {
  return first.end <= second.start && text.slice(first.end, second.start).trim() === '';
}

/** Builds a global, case-insensitive pattern. At one index, the earliest alternative wins. */
export function joinPatterns(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), 'giu');
}
