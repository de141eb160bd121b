import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import type { Segment } from './segments';
import type { Span } from './spans';
import { hasNumberedUnit, hasSiteSuffix, isPossibleName, isTypicalName } from './word-patterns';

const MAX_NAME_LENGTH = 12;
const DOOR_NUMBER = /^[a-z]?\d[\d-]{0,8}$/i;
const ENDS_WITH_UNIT = /[\da-z号室楼栋幢层座排组档房铺位元]$/i;

/** The weight of each piece of evidence that a segment is the contact's name. */
const NAME_WEIGHTS = {
  hasNameLabel: 4,
  isTypicalName: 3,
  isNextToPhone: 2,
  isOutsideAddress: 1.5,
  isSiteName: -4,
};
/** Favors a reading that also has a street, since a short one such as 马王堆 reads as a name too. */
const HAS_STREET_WEIGHT = 2.5;

interface Classification {
  name?: Span;
  street: Span[];
}

function isSiteName(text: string): boolean {
  return hasSiteSuffix(text) || hasNumberedUnit(text);
}

function isInsideAddress({ followsRegion, label }: Segment): boolean {
  return label === 'address' || (followsRegion && label !== 'name');
}

function scoreAsName(segment: Segment): number {
  const { text, label, isNextToPhone } = segment;
  return (
    (label === 'name' ? NAME_WEIGHTS.hasNameLabel : 0) +
    (isTypicalName(text) ? NAME_WEIGHTS.isTypicalName : 0) +
    (isNextToPhone ? NAME_WEIGHTS.isNextToPhone : 0) +
    (isInsideAddress(segment) ? 0 : NAME_WEIGHTS.isOutsideAddress) +
    (isSiteName(text) ? NAME_WEIGHTS.isSiteName : 0)
  );
}

function isNameCandidate(segment: Segment): boolean {
  const { text, label, isNextToPhone } = segment;
  if (isInsideAddress(segment) && isSiteName(text)) return false;

  // Between a name label and a phone, any short text counts, such as a nickname.
  const isLabeled = label === 'name' && isNextToPhone && text.length <= MAX_NAME_LENGTH;
  return isPossibleName(text) || (isLabeled && text.length > 1);
}

/** Lists the parts after the region first, then those before it, such as a company name. */
function listStreetParts(segments: Segment[], name?: Segment): Segment[] {
  const parts = segments
    .filter((segment) => segment !== name)
    .filter(
      (part) => isInsideAddress(part) || isSiteName(part.text) || DOOR_NUMBER.test(part.text),
    );
  const index = parts.findIndex(({ followsRegion }) => followsRegion);
  return index > 0 ? [...parts.slice(index), ...parts.slice(0, index)] : parts;
}

function scoreReading(segments: Segment[], name?: Segment): number {
  const hasStreet = listStreetParts(segments, name).length > 0;
  return (name ? scoreAsName(name) : 0) + (hasStreet ? HAS_STREET_WEIGHT : 0);
}

/** Removes the 收 ("to be received by") that often follows a name. */
function trimRecipientMark(segment: Segment): Segment {
  const { text, end } = segment;
  return /..收$/.test(text) ? { ...segment, text: text.slice(0, -1), end: end - 1 } : segment;
}

/** Finds a name that follows a street without a separator: 汇鲜路77号5栋许南乔. */
function findJoinedName({ text, isNextToPhone }: Segment): string | undefined {
  const splits = range(2, MAX_NAME_LENGTH + 1)
    .map((length) => ({ street: text.slice(0, -length), name: text.slice(-length) }))
    .filter(({ name }) => /^[\p{Script=Han}·]+$/u.test(name) && !hasSiteSuffix(name));

  const typicalSplit = splits.find(
    ({ street, name }) =>
      (hasSiteSuffix(street) || ENDS_WITH_UNIT.test(street)) && isTypicalName(name),
  );
  const uncommonSplit = splits.find(
    ({ street, name }) => isNextToPhone && /\d[号室栋]$/.test(street) && isPossibleName(name),
  );
  return (typicalSplit ?? uncommonSplit)?.name;
}

function splitJoinedName(street: Segment[]): Classification {
  const lastPart = street.at(-1);
  const name = lastPart && findJoinedName(lastPart);
  if (!name) return { street };

  const nameStart = lastPart.end - name.length;
  return {
    name: { start: nameStart, end: lastPart.end },
    street: [...street.slice(0, -1), { start: lastPart.start, end: nameStart }],
  };
}

/** Tries each segment as the name, and no name at all, and keeps the best reading. */
export function classifySegments(untrimmedSegments: Segment[]): Classification {
  const segments = untrimmedSegments.map(trimRecipientMark);
  const nameCandidates = [undefined, ...segments.filter(isNameCandidate)];
  const name = maxBy(nameCandidates, (candidate) => scoreReading(segments, candidate));

  const street = listStreetParts(segments, name);
  return name ? { name, street } : splitJoinedName(street);
}
