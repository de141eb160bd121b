import { getOfficialNames, type OfficialNames } from '@coldchain/domain';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';

import {
  listLibraryCandidates,
  listTableCandidates,
  type RegionCandidate,
} from './region-candidates';
import { findMentions, type Mention } from './region-mentions';
import { isCredible, selectMentions } from './select-mentions';
import { dedupeSpans, findSpans, isFollowedBy, maskSpans, type Span } from './spans';
import { LEVELS } from './spellings';

const ILI_PREFECTURE = '伊犁哈萨克自治州';

interface Region {
  names: OfficialNames;
  /** Where each mention starts, and the text that `names` account for. */
  spans: Span[];
  /** A prefecture that the text names and `names` replace. */
  overriddenSpans: Span[];
}

/** Infers the levels above the deepest one that `mention` names, and none below it. */
function resolveNames({ candidate: { city, district }, names }: Mention): OfficialNames {
  const levels = names
    .filter(({ level, form }) => level !== LEVELS.locality || form === 'official')
    .map(({ level }) => level);
  const deepestLevel = Math.max(...levels);
  const isMunicipality = city.name === city.province.name;

  if (deepestLevel > LEVELS.city) return getOfficialNames(city, district);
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

/**
 * Whether `mention` names a division that people write after `parent` although the table does not
 * list it there: a county after its former prefecture (资阳市简阳市), or a prefecture inside Ili.
 */
function isUnlistedChild(text: string, parent: Mention | undefined, mention: Mention): boolean {
  const [name] = mention.names;
  if (!name || !parent || parent.start === parent.end || !isFollowedBy(text, parent, mention)) {
    return false;
  }

  const parentNames = resolveNames(parent);
  const { province, city, district } = resolveNames(mention);
  if (province !== parentNames.province || parentNames.city === null) return false;
  if (parentNames.city === ILI_PREFECTURE && city?.endsWith('地区')) return true;

  // The former prefecture can be a county-level city today: 巢湖市和县.
  const canHaveCounties = parentNames.district?.endsWith('市') ?? parentNames.city !== city;
  const isCounty = name.level === LEVELS.district || name.text === district;
  return canHaveCounties && isCounty && /[市县]$/.test(name.text);
}

/** A zone, a town and an ambiguous name are left out, so they stay in the street. */
function listResolvedSpans(mention: Mention, { city, district }: OfficialNames): Span[] {
  const levels = [LEVELS.province];
  if (city !== null || district !== null) levels.push(LEVELS.city);
  if (district !== null) levels.push(LEVELS.district);

  const { start, names } = mention;
  return [{ start, end: start }, ...names.filter(({ level }) => levels.includes(level))];
}

function chooseRegion(text: string, credibleMentions: Mention[]): Region & { mention?: Mention } {
  const selected = selectMentions(text, credibleMentions);
  const children = credibleMentions.filter((other) => isUnlistedChild(text, selected[0], other));
  const mentions = children.length > 0 ? selectMentions(text, children) : selected;
  const names = intersectNames(mentions.map(resolveNames));
  const mention = maxBy(mentions, ({ start, end }) => end - start);
  if (!mention || names.province === null) return { names, spans: [], overriddenSpans: [] };

  const parentNames = credibleMentions
    .filter((other) => isUnlistedChild(text, other, mention))
    .flatMap((parent) => parent.names);
  const [provinces, prefectures] = partition(parentNames, { level: LEVELS.province });
  const spans = [...provinces, ...mentions.flatMap((reading) => listResolvedSpans(reading, names))];
  return { names, mention, spans: dedupeSpans(spans), overriddenSpans: dedupeSpans(prefectures) };
}

function findCredibleMentions(text: string, candidates: RegionCandidate[]): Mention[] {
  return candidates
    .flatMap((candidate) => findMentions(text, candidate))
    .filter((mention) => isCredible(text, mention));
}

/**
 * The city table locates the address in `text`, address-smart-parse reads it down to the town, and
 * the best reading of either wins. `content` must be simplified Chinese.
 */
export function findRegion(content: string): Region {
  const text = maskSpans(content, findSpans(content, /[^\p{L}\p{N}]+/gu));
  const tableMentions = findCredibleMentions(text, listTableCandidates(text));
  const { mention } = chooseRegion(text, tableMentions);
  const libraryMentions = findCredibleMentions(text, listLibraryCandidates(text, mention));
  return chooseRegion(text, [...libraryMentions, ...tableMentions]);
}
