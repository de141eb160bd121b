import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';

import { isGoods } from './goods-patterns';
import { isPossibleName, isTypicalName, startsWithRole } from './name-patterns';
import { isInsideAddress, MAX_NAME_LENGTH, type Layout, type Segment } from './segments';
import { selectStreet } from './select-street';
import { isChat, isSiteName } from './site-patterns';
import { isAdjacent, maskSpans } from './spans';

/** Bounds the work, since each candidate needs its own street. */
const MAX_NAME_CANDIDATES = 5;

/** The weight of each piece of evidence that a segment is the contact's name. */
const NAME_WEIGHTS = {
  hasNameLabel: 4,
  isTypicalName: 3,
  isNextToPhone: 2,
  isOutsideAddress: 1.5,
  isNextToAddress: 0.25,
  isGoods: -1,
  isSiteName: -4,
};
/** Favors a reading that also has a street, since a short one such as 马王堆 reads as a name too. */
const HAS_STREET_WEIGHT = 2.5;

export interface Reading {
  name?: Segment;
  street: Segment[];
  /** The people in the message other than the contact. */
  otherPeople: Segment[];
}

function scoreAsName(segment: Segment): number {
  const { text, label, isNextToPhone } = segment;
  return (
    (label === 'name' ? NAME_WEIGHTS.hasNameLabel : 0) +
    (isTypicalName(text) ? NAME_WEIGHTS.isTypicalName : 0) +
    (isNextToPhone ? NAME_WEIGHTS.isNextToPhone : 0) +
    (isInsideAddress(segment) || segment.isJoined ? 0 : NAME_WEIGHTS.isOutsideAddress) +
    (isGoods(text) ? NAME_WEIGHTS.isGoods : 0) +
    (isSiteName(text) ? NAME_WEIGHTS.isSiteName : 0)
  );
}

function isNameCandidate(segment: Segment): boolean {
  const { text, label, isNextToPhone } = segment;
  if (isInsideAddress(segment) && isSiteName(text)) return false;

  // Between a name label and a phone, any short text counts, such as a nickname.
  const isLabeled = label === 'name' && isNextToPhone && text.length <= MAX_NAME_LENGTH;
  return isPossibleName(text) || (isLabeled && text.length > 1 && !isChat(text));
}

/** `text` is the message with its labels, regions and phones masked. */
function scoreReading(text: string, { name, street }: Reading): number {
  const streetScore = street.length > 0 ? HAS_STREET_WEIGHT : 0;
  if (!name) return streetScore;

  const isNextToAddress = street.some((part) => isAdjacent(text, part, name));
  return streetScore + scoreAsName(name) + (isNextToAddress ? NAME_WEIGHTS.isNextToAddress : 0);
}

function buildReading(text: string, segments: Segment[], name?: Segment): Reading {
  const otherSegments = segments.filter((segment) => segment !== name);
  const street = selectStreet(text, otherSegments);
  const otherPeople = without(otherSegments, ...street).filter(
    (segment) =>
      segment.label === 'name' || isTypicalName(segment.text) || startsWithRole(segment.text),
  );
  return { name, street, otherPeople };
}

/** Tries the likeliest segments as the name, and no name at all, and keeps the best reading. */
export function classifySegments(segments: Segment[], layout: Layout): Reading {
  const withoutRegions = maskSpans(layout.text, layout.regions);
  const withoutPhones = maskSpans(withoutRegions, layout.phones);
  const names = sortBy(segments.filter(isNameCandidate), (segment) => -scoreAsName(segment));

  const unnamedReading = buildReading(withoutRegions, segments);
  const namedReadings = names
    .slice(0, MAX_NAME_CANDIDATES)
    .map((name) => buildReading(withoutRegions, segments, name));
  const readings = [unnamedReading, ...namedReadings];
  return maxBy(readings, (reading) => scoreReading(withoutPhones, reading)) ?? unnamedReading;
}
