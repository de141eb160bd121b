import uniq from 'lodash/uniq';

import { isTypicalName } from './name-patterns';
import type { Mention } from './region-mentions';
import { dedupeSpans, type Span } from './spans';
import { LEVELS, type Spelling } from './spellings';

/** The score of two levels that confirm each other, at least one with its suffix. */
const CONFIRMED_SCORE = 2.5;

const STARTS_WITH_STREET = /^ *\p{Script=Han}{2,}(?:[路街道巷区镇]|市场|[流业]园)/u;
const STARTS_WITH_ORGANIZATION = /^[^ 路街道巷\d]*(?:公司|集团|商行|合作社|办事处)/;
/** 中山区 after 台北市 is not the district of 大连市. */
const ENDS_WITH_OTHER_REGION = /(?:[省市]|香港|九龙|澳门|台[湾北中南]|高雄) *$/;
const ENDS_INSIDE_STREET = /\S{2}[路街道巷号]\S*$/;

/** Whether an address can start at the index `start`: after a space, a verb or a person's name. */
function canStartAddress(text: string, start: number): boolean {
  const prefix = text.slice(0, start).split(' ').at(-1) ?? '';
  return prefix === '' || /[从去到在送发是往至]$/.test(prefix) || isTypicalName(prefix);
}

/** A longer name often ends in that of a district: 食品城北区, 贵安新区. */
function isCredibleDistrict(text: string, start: number, name: Spelling): boolean {
  // 滨湖新区 is a zone of 合肥市, not another name of 滨湖区 in 无锡市.
  const isZone = name.form !== 'official' && /^.{1,2}新区$/.test(name.text);
  return (
    name.text.length > 2 &&
    !isZone &&
    canStartAddress(text, start) &&
    !ENDS_WITH_OTHER_REGION.test(text.slice(0, start))
  );
}

/** A single name can also be a person (李长安), a brand (青岛啤酒) or part of a site (东区). */
export function isCredible(text: string, { names, candidate, start, end }: Mention): boolean {
  const [name, secondName] = names;
  if (!name) return false;

  const startsWord = start === 0 || text[start - 1] === ' ';
  const isSuffixOfWord = name.form === 'short' && !startsWord && text[name.end] === ' ';
  if (secondName) return !isSuffixOfWord;
  if (name.level === LEVELS.locality) return startsWord && name.form === 'official';
  if (name.level === LEVELS.zone) return canStartAddress(text, start) && name.form === 'official';
  if (name.level === LEVELS.district && name.text.endsWith('区')) {
    return isCredibleDistrict(text, start, name);
  }
  if (name.form !== 'short') return true;

  const isWellKnown = name.level !== LEVELS.district || candidate.district?.name.endsWith('市');
  return Boolean(isWellKnown) && startsWord && STARTS_WITH_STREET.test(text.slice(end));
}

/** Ranks a name inside a street or a company name lowest, and a confirmed mention highest. */
function rankMention(text: string, { start, end, score }: Mention): number {
  if (ENDS_INSIDE_STREET.test(text.slice(0, start))) return 0;
  if (score >= CONFIRMED_SCORE) return 3;
  return STARTS_WITH_ORGANIZATION.test(text.slice(end)) ? 1 : 2;
}

function keepHighest(mentions: Mention[], getValue: (mention: Mention) => number): Mention[] {
  const values = mentions.map(getValue);
  const highestValue = Math.max(...uniq(values));
  return mentions.filter((_, index) => values[index] === highestValue);
}

/** Whether `later` starts inside `earlier` or inside the word that follows it. */
function isPartOfAddress(text: string, earlier: Span, later: Span): boolean {
  const gap = text.slice(earlier.end, later.start);
  return earlier.start < later.start && !gap.trimStart().includes(' ');
}

/** Keeps the best readings of each separate address in the text. */
export function selectMentions(text: string, mentions: Mention[]): Mention[] {
  const ranked = keepHighest(mentions, (mention) => rankMention(text, mention));
  const spans = dedupeSpans(ranked);
  const addressStarts = spans
    .filter((span) => !spans.some((other) => isPartOfAddress(text, other, span)))
    .map(({ start }) => start);

  return uniq(addressStarts).flatMap((addressStart) => {
    const readings = ranked.filter(({ start }) => start === addressStart);
    const bestReadings = keepHighest(readings, ({ score }) => score);
    return keepHighest(bestReadings, ({ end }) => end);
  });
}
