import { getOfficialNames, type OfficialNames } from '@coldchain/domain';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import {
  listLibraryCandidates,
  listTableCandidates,
  type RegionCandidate,
} from './region-candidates';
import { findMentions, type Mention } from './region-mentions';
import { isFollowedBy, type Span } from './spans';
import { LEVELS } from './spellings';

/** The score of two levels that confirm each other, at least one with its suffix. */
const CONFIRMED_SCORE = 2.5;

const STARTS_WITH_STREET = /^ *\p{Script=Han}{2,}(?:[路街道巷区镇]|市场|[流业]园)/u;
const STARTS_WITH_ORGANIZATION = /^[^ 路街道巷\d]*(?:公司|集团|商行|合作社|办事处)/;
/** 中山区 after 台北市 is not the district of 大连市. */
const ENDS_WITH_OTHER_REGION = /(?:[省市]|香港|九龙|澳门|台[湾北中南]|高雄) *$/;
const ENDS_INSIDE_STREET = /\S{2}[路街道巷号]\S*$/;

export interface Region {
  names: OfficialNames;
  /** Absent if the text names no region, or several that conflict. */
  span?: Span;
}

/** A single name can also be a person (李长安), a brand (青岛啤酒) or part of a site (东区). */
function isCredible(text: string, { names, candidate, start, end }: Mention): boolean {
  const [name, secondName] = names;
  if (!name) return false;

  const startsWord = start === 0 || text[start - 1] === ' ';
  const isSuffixOfWord = name.form === 'short' && !startsWord && text[name.end] === ' ';
  if (secondName) return !isSuffixOfWord;
  if (name.level === LEVELS.locality) return startsWord && name.form === 'official';
  if (name.level === LEVELS.district && name.text.endsWith('区')) {
    return name.text.length > 2 && !ENDS_WITH_OTHER_REGION.test(text.slice(0, start));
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
function selectMentions(text: string, mentions: Mention[]): Mention[] {
  const ranked = keepHighest(mentions, (mention) => rankMention(text, mention));
  const spans = uniqBy(ranked, ({ start, end }) => `${start}-${end}`);
  const addressStarts = spans
    .filter((span) => !spans.some((other) => isPartOfAddress(text, other, span)))
    .map(({ start }) => start);

  return uniq(addressStarts).flatMap((addressStart) => {
    const readings = ranked.filter(({ start }) => start === addressStart);
    const bestReadings = keepHighest(readings, ({ score }) => score);
    return keepHighest(bestReadings, ({ end }) => end);
  });
}

/** Infers the levels above the deepest one that `mention` names, and none below it. */
function resolveNames({ candidate: { city, district }, names }: Mention): OfficialNames {
  const levels = names
    .filter(({ level, form }) => level !== LEVELS.locality || form === 'official')
    .map(({ level }) => level);
  const deepestLevel = Math.max(...levels);
  const isMunicipality = city.name === city.province.name;

  if (deepestLevel >= LEVELS.district) return getOfficialNames(city, district);
  if (deepestLevel === LEVELS.city || isMunicipality) return getOfficialNames(city);
  return { province: city.province.name, city: null, district: null };
}

/** Keeps the levels on which all `readings` agree, from the province down. */
function intersectNames([first, ...others]: OfficialNames[]): OfficialNames {
  const isDisputed = (level: keyof OfficialNames): boolean =>
    others.some((other) => other[level] !== first?.[level]);

  if (!first || isDisputed('province')) return { province: null, city: null, district: null };
  if (isDisputed('city')) return { ...first, city: null, district: null };
  return isDisputed('district') ? { ...first, district: null } : first;
}

/** Whether `mention` is a county of `province` on its own, such as 简阳市 or 寿县. */
function isCountyOf(province: string, mention: Mention): boolean {
  const names = resolveNames(mention);
  const firstName = mention.names[0]?.text ?? '';
  return names.province === province && names.district === firstName && /[市县]$/.test(firstName);
}

function chooseRegion(text: string, credibleMentions: Mention[]): Region {
  const mentions = selectMentions(text, credibleMentions);
  const names = intersectNames(mentions.map(resolveNames));
  const span = maxBy(mentions, ({ start, end }) => end - start);
  const { province, district } = names;
  if (!span || province === null) return { names };
  if (district !== null) return { names, span };

  // People still write a county after its former prefecture: 资阳市简阳市 is now in 成都市.
  const county = credibleMentions.find(
    (mention) => isFollowedBy(text, span, mention) && isCountyOf(province, mention),
  );
  return county
    ? { names: resolveNames(county), span: { start: span.start, end: county.end } }
    : { names, span };
}

function findCredibleMentions(text: string, candidates: RegionCandidate[]): Mention[] {
  return candidates
    .flatMap((candidate) => findMentions(text, candidate))
    .filter((mention) => isCredible(text, mention));
}

/**
 * The city table locates the address in `text`, address-smart-parse reads it down to the town, and
 * the best reading of either wins. `text` must be simplified Chinese, separated only by spaces.
 */
export function findRegion(text: string): Region {
  const tableMentions = findCredibleMentions(text, listTableCandidates(text));
  const { span } = chooseRegion(text, tableMentions);
  const libraryMentions = findCredibleMentions(text, listLibraryCandidates(text, span));
  return chooseRegion(text, [...libraryMentions, ...tableMentions]);
}
