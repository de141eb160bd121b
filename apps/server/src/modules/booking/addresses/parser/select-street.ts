import maxBy from 'lodash/maxBy';

import { isGoods } from './goods-patterns';
import { startsWithRole } from './name-patterns';
import { isInsideAddress, type Segment } from './segments';
import { hasRoadNumber, isChat, isSiteName } from './site-patterns';
import { isFollowedBy } from './spans';

/** On its own, this can be a quantity or a day of the month. */
const PLAIN_NUMBER = /^\d+号?$/;
const COMPOUND_DOOR_NUMBER = /^(?:[a-z]{1,2}-?\d{1,4}|[a-z]?\d{1,4}(?:-[a-z]?\d{1,4}){1,3})$/i;
const ENDS_WITH_DOOR_NUMBER =
  /(?:(?:[路街道巷弄段栋幢楼层座区排元厅馆组位]|档口)\d{1,4}号?|[^号门]\d{1,4}号)$/;

/** A door, a building or a store such as 2号库, which needs no context. */
const ONLY_UNITS = /^(?:[\da-z一二三四五六七八九十-]+号?(?:[门库仓档室栋幢区]|冷库|档口|月台))+$/i;
const ENDS_WITH_LOCALITY = /(?:[镇乡区]|街道)$/;

const START_WEIGHTS = { followsRegion: 4, hasRoadNumber: 2, hasAddressLabel: 1 };

function joinText(parts: Segment[]): string {
  return parts.map(({ text }) => text).join('');
}

function isStreetPart({ text }: Segment): boolean {
  return isSiteName(text) && !isGoods(text) && (hasRoadNumber(text) || !isChat(text));
}

function canStartStreet(segment: Segment): boolean {
  const { text } = segment;
  if (PLAIN_NUMBER.test(text)) return false;
  if (!isInsideAddress(segment)) return isStreetPart(segment);
  return isSiteName(text) || !(isGoods(text) || isChat(text));
}

/** Whether `segment` belongs to `street`, given that it comes directly after it. */
function canContinueStreet(street: string, segment: Segment): boolean {
  const { text, followsRegion, isJoined, isNextToPhone } = segment;
  if (isJoined) return !isGoods(text);
  if (isNextToPhone && startsWithRole(text)) return false;
  if (PLAIN_NUMBER.test(text)) return ENDS_WITH_DOOR_NUMBER.test(street.slice(-2) + text);
  if (followsRegion) return canStartStreet(segment);
  return COMPOUND_DOOR_NUMBER.test(text) || isStreetPart(segment);
}

/** Collects the parts of the street that starts at `first`, up to a second address. */
function extendStreet(text: string, first: Segment, laterSegments: Segment[]): Segment[] {
  const parts = [first];
  let lastPart = first;

  for (const segment of laterSegments) {
    const street = joinText(parts);
    const isNext = isFollowedBy(text, lastPart, segment);
    const hasOwnRoad = hasRoadNumber(segment.text);
    const startsAddress = segment.label === 'address' || (hasOwnRoad && !isNext);
    if (hasOwnRoad && hasRoadNumber(street)) break;
    if (startsAddress && !ENDS_WITH_LOCALITY.test(street)) break;

    const isPart = startsAddress
      ? canStartStreet(segment)
      : isNext && canContinueStreet(street, segment);
    if (isPart) {
      parts.push(segment);
      lastPart = segment;
    }
  }
  return parts;
}

function scoreStreet(parts: Segment[]): number {
  return (
    (parts[0]?.followsRegion ? START_WEIGHTS.followsRegion : 0) +
    (hasRoadNumber(joinText(parts)) ? START_WEIGHTS.hasRoadNumber : 0) +
    (parts[0]?.label === 'address' ? START_WEIGHTS.hasAddressLabel : 0)
  );
}

/**
 * Selects the segments that are certain to belong to one street address. `text` is the message
 * with its labels and regions masked.
 */
export function selectStreet(text: string, segments: Segment[]): Segment[] {
  const streets: Segment[][] = [];
  for (const [index, segment] of segments.entries()) {
    const isContinuation = streets.at(-1)?.includes(segment) && !segment.followsRegion;
    if (!isContinuation && canStartStreet(segment)) {
      streets.push(extendStreet(text, segment, segments.slice(index + 1)));
    }
  }

  const street = maxBy(streets, scoreStreet) ?? [];
  const rest = segments.filter((segment) => !street.includes(segment));
  const hasSecondAddress = rest.some((segment) => hasRoadNumber(segment.text));
  const detachedUnits = rest.filter((segment) => ONLY_UNITS.test(segment.text));
  return hasSecondAddress ? street : [...street, ...detachedUnits];
}

/** A form that has a region field and a street field often has the town in both. */
export function omitRepeatedLocality(parts: Segment[]): Segment[] {
  return parts.filter(
    ({ text }, index) =>
      !(ENDS_WITH_LOCALITY.test(text) && parts[index + 1]?.text.startsWith(text)),
  );
}
