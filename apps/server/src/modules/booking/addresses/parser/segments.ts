import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import type { Label, LabelKind } from './find-labels';
import type { Phone } from './find-phones';
import { findRemarks } from './find-remarks';
import { findWords } from './find-words';
import { isGoods, startsWithQuantity } from './goods-patterns';
import { isPossibleName, isTypicalName, normalizeNameDots } from './name-patterns';
import { collapseSpaces } from './normalize-text';
import { getTextAfterSite, hasSiteSuffix, isChat } from './site-patterns';
import { isAdjacent, isFollowedBy, maskSpans, sliceSpan, type Span } from './spans';

export const MAX_NAME_LENGTH = 16;
const ENDS_WITH_UNIT = /[\da-z号室楼栋幢层座排组档房铺位元] ?$/i;

/** What is known of a message before its words are classified. */
export interface Layout {
  /** The message with its labels masked, so that a label separates no neighbors. */
  text: string;
  phones: Phone[];
  labels: Label[];
  regions: Span[];
}

/** A word that remains once phones, labels, remarks and the region are removed. */
export interface Segment extends Span {
  text: string;
  label?: LabelKind;
  followsRegion: boolean;
  isNextToPhone: boolean;
  /** Split from the end of a street because it could be a name. */
  isJoined: boolean;
}

function isNextToPhone({ text, phones }: Layout, span: Span): boolean {
  return phones.some((phone) => isAdjacent(text, phone, span));
}

/** Finds a name that follows a street without a separator: 汇鲜路77号5栋许南乔. */
function findJoinedName(layout: Layout, word: Span): string | undefined {
  const text = sliceSpan(layout.text, word).replace(/[.。]/g, '·');
  const splits = range(2, MAX_NAME_LENGTH + 1)
    .map((length) => ({ street: text.slice(0, -length), name: text.slice(-length) }))
    .filter(({ street }) => street.length > 1 && !street.includes('·', street.length - 3))
    .filter(({ name }) => /^[\p{Script=Han}·]+$/u.test(name) && !hasSiteSuffix(name));

  const typicalSplit = splits.find(
    ({ street, name }) =>
      (hasSiteSuffix(street) || ENDS_WITH_UNIT.test(street)) && isTypicalName(name),
  );
  const uncommonSplit = splits.find(
    ({ street, name }) => /\d[号室栋]$/.test(street) && isPossibleName(name),
  );
  return (typicalSplit ?? (isNextToPhone(layout, word) ? uncommonSplit : undefined))?.name;
}

/** Finds goods or chat that follow a street without a separator: 博园路1号冻鸡3000. */
function findJoinedRemark({ text }: Layout, word: Span): string | undefined {
  const tail = getTextAfterSite(sliceSpan(text, word));
  const hasQuantity = /\p{Script=Han}\d/u.test(tail) || startsWithQuantity(text.slice(word.end));
  const isRemark = hasQuantity || ((isGoods(tail) || isChat(tail)) && !isTypicalName(tail));
  return isRemark ? tail : undefined;
}

function splitWord(layout: Layout, word: Span): Span[] {
  const { start, end } = word;
  const remark = findJoinedRemark(layout, word);
  if (remark) return [{ start, end: end - remark.length }];

  const name = findJoinedName(layout, word);
  if (!name) return [word];
  return [
    { start, end: end - name.length },
    { start: end - name.length, end },
  ];
}

function toSegment(layout: Layout, span: Span, previousSpan?: Span): Segment {
  const { text, labels, regions } = layout;
  const ownLabels = labels.filter(
    (label) => !['none', 'phone'].includes(label.kind) && isFollowedBy(text, label, span),
  );

  return {
    ...span,
    text: normalizeNameDots(collapseSpaces(sliceSpan(text, span))),
    label: maxBy(ownLabels, 'end')?.kind,
    followsRegion: regions.some((region) => isFollowedBy(text, region, span)),
    isNextToPhone: isNextToPhone(layout, span),
    isJoined: previousSpan?.end === span.start,
  };
}

/** `content` is the message with its phones, labels and noise masked. */
export function splitSegments(content: string, layout: Layout): Segment[] {
  const withoutRegions = maskSpans(content, layout.regions);

  return findWords(maskSpans(withoutRegions, findRemarks(withoutRegions, layout.phones)))
    .flatMap((word) => splitWord(layout, word))
    .map((span, index, spans) => toSegment(layout, span, spans[index - 1]))
    .filter(({ label }) => label !== 'note');
}

export function isInsideAddress({ followsRegion, label }: Segment): boolean {
  return label === 'address' || (followsRegion && label !== 'name');
}
