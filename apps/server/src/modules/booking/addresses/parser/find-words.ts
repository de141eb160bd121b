import { isPossibleName, isTransliteration, isTypicalName } from './name-patterns';
import { isSiteName } from './site-patterns';
import { findSpans, joinPatterns, type Span } from './spans';

const CONNECTOR = joinPatterns(
  /(?<![\d号室栋楼门])·+/,
  // Inside a number: 3-105, A/B区, K12+300.
  /-(?=[\da-z])|(?<=[\da-z])[./~+、&_](?=[\da-z])/,
  // Between Latin words, and between a number and its unit: 77 号.
  /(?<=[a-z]) (?=[a-z])|(?<=\b(?:building|room|gate)) (?=\d)/,
  /(?<=[\da-z]) (?=[号栋幢楼层室座区排弄库仓档厅]|单元|(?:[a-z]+ ){1,3}(?:road|street|avenue))/,
);

const WORD = joinPatterns(
  // A two-character name padded with spaces: 张 三.
  /(?<![\p{L}\p{N}])\p{Script=Han} {1,2}\p{Script=Han}(?![\p{L}\p{N}])/u,
  new RegExp(`[\\p{L}\\p{N}#]+(?:(?:${CONNECTOR.source})[\\p{L}\\p{N}#]+)*`, 'u'),
);

/** Captures up to four characters on each side. The word after the gap must have no number. */
const GAP_BETWEEN_WORDS =
  /(?<=(\p{Script=Han}{1,4}))(?: ?[.。·] ?| )(?=(\p{Script=Han}{2,4})(?!\p{Script=Han}*\d))/gu;

/** Tells the period in 阿依古丽.吐尔逊 from one that ends a sentence. */
function isInsideName(gap: string, before: string, after: string): boolean {
  const parts = [before, after];
  if (gap === ' ') return parts.every(isTransliteration) && !parts.every(isTypicalName);
  if (isTransliteration(before + after)) return true;

  const areNameParts = parts.every((part) => isPossibleName(part) && !isSiteName(part));
  return gap === '.' && areNameParts && !parts.some(isTypicalName);
}

/** Replaces each gap inside a name with middle dots, so that every index stays valid. */
function joinNameParts(text: string): string {
  return text.replace(GAP_BETWEEN_WORDS, (gap, before: string, after: string) =>
    isInsideName(gap, before, after) ? '·'.repeat(gap.length) : gap,
  );
}

export function findWords(text: string): Span[] {
  return findSpans(joinNameParts(text), WORD);
}
