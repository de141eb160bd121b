import uniq from 'lodash/uniq';

import type { Label } from './find-labels';
import {
  findSpans,
  hasLetterOrDigit,
  isFollowedBy,
  maskSpans,
  sliceSpan,
  type Span,
} from './spans';

/** A number stays with the word before it, and a value with its label: 冻鸡 3,000, 备注: 走北门. */
const SEPARATOR = /[;。!?]|,(?!\d{3}(?!\d))|(?<!\d),|(?<![:\s]) +(?=\p{Script=Han}{2})/gu;

/** A line without the punctuation at its ends, except a minus sign and paired brackets. */
const PIECE =
  /(?:-?\p{N}|\p{L}|[([【](?=.*[)\]】]))(?:.*(?:[\p{L}\p{N}#%°]|[)\]】](?<=[([【].*)))?/gu;

/**
 * Lists whatever `text` has outside the `placed` spans, so that no step can lose text. Only labels
 * are left out, unless they introduce a piece of the list.
 */
export function listUnplacedText(text: string, placed: Span[], labels: Label[]): string[] {
  const withoutLabels = maskSpans(text, labels);
  const usedLabels = labels.filter(
    (label) =>
      label.kind === 'none' || placed.some((span) => isFollowedBy(withoutLabels, label, span)),
  );
  const remainder = maskSpans(text, [...placed, ...usedLabels], '\n');
  const lines = maskSpans(remainder, findSpans(remainder, SEPARATOR), '\n');

  const pieces = findSpans(lines, PIECE)
    .filter((piece) => hasLetterOrDigit(sliceSpan(withoutLabels, piece)))
    .map((piece) => sliceSpan(text, piece));
  return uniq(pieces);
}
