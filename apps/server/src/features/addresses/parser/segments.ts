import maxBy from 'lodash/maxBy';

import type { Label, LabelKind } from './find-labels';
import { collapseSpaces } from './normalize-text';
import { findSpans, isFollowedBy, joinPatterns, maskSpans, sliceSpan, type Span } from './spans';

/** Words that start a remark. It runs to the next separator, unless it contains a street number. */
const REMARK_START = joinPatterns(
  /到了|到后|到时|到达|到货|提前|麻烦|请|谢谢|多谢|辛苦|[你您]好|好的|收到|记得|注意|务必|尽快|加急/,
  /不要|不能|需要|可以|就行|即可|[这那][批车个票是边]|帮我|帮忙|我们|有事|[先再]打|全程|保持|零下/,
  /在(?:门口|现场|[这那]里)|等[你您]|本人|微信|同号|负责|进[门去]/,
  /[提装卸收取送发接]货(?![区口台点处场])|签收|(?<!\S)(?:货|或者?|备用|中国)(?!\S)/,
  /-?[\d一两三四五六七八九十]+(?:吨|件|箱|托|斤|公斤|kg|度|车(?!间))/,
);
const REMARK = new RegExp(
  `(?:${REMARK_START.source})(?!\\S*[路街道巷]\\d)\\S*`,
  REMARK_START.flags,
);

const SEGMENT = joinPatterns(
  // A two-character name padded with spaces: 张 三.
  /(?<!\S)\p{Script=Han} {1,2}\p{Script=Han}(?!\S)/u,
  // Letters and digits, continued over inner dashes and dots, and between Latin words.
  /[\p{L}\p{N}#]+(?:(?:[·-]|(?<=[a-z]) (?=[a-z]))[\p{L}\p{N}#]+)*/u,
);

/** A word that remains once phones, labels, remarks and the region are removed. */
export interface Segment extends Span {
  text: string;
  label?: LabelKind;
  followsRegion: boolean;
  isNextToPhone: boolean;
}

interface RemovedSpans {
  phones: Span[];
  labels: Label[];
  regions: Span[];
}

/** `text` must have the phones and labels masked already. */
export function splitSegments(text: string, { phones, labels, regions }: RemovedSpans): Segment[] {
  const withoutRegions = maskSpans(text, regions);
  const remainder = maskSpans(withoutRegions, findSpans(withoutRegions, REMARK));
  const precedes = (first: Span, second: Span): boolean =>
    isFollowedBy(text, first, second) &&
    !phones.some(({ start }) => first.end <= start && start < second.start);

  return findSpans(remainder, SEGMENT)
    .map((span) => ({
      ...span,
      text: collapseSpaces(sliceSpan(text, span)),
      label: maxBy(
        labels.filter((label) => label.kind !== 'none' && precedes(label, span)),
        'end',
      )?.kind,
      followsRegion: regions.some((region) => precedes(region, span)),
      isNextToPhone: phones.some(
        (phone) => isFollowedBy(text, phone, span) || isFollowedBy(text, span, phone),
      ),
    }))
    .filter(({ label }) => label !== 'note');
}
