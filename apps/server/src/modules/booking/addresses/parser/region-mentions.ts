import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { RegionCandidate } from './region-candidates';
import { findSpans, type Span } from './spans';
import { LEVELS, type Spelling } from './spellings';

/** Province, city and district written twice, and a town. */
const MAX_NAMES_PER_MENTION = 7;
const MAX_OCCURRENCES_PER_SPELLING = 3;

const SCORE_BY_FORM = { official: 2, alias: 1.5, short: 1 };
const SHORT_LOCALITY_SCORE = 0.5;

/** Text that makes the preceding short name part of another name: 南京路, 上海花园, 朝阳区, 杭州湾. */
const NAME_CONTINUATION =
  /^(?:[东南西北中]?[一二三四五六七八九十]?(?:路|街|巷|道|大道|大街)|[省市区县旗镇乡村]|湾(?![里仔])|(?:花园|公园|广场|大厦|小区|新村|大学|饭店|酒店)(?![路街]))/;

type MatchedName = Spelling & Span;

/** Consecutive names in the text that all belong to `candidate`. */
export interface Mention extends Span {
  candidate: RegionCandidate;
  names: MatchedName[];
  score: number;
}

function matchNamesAt(
  text: string,
  start: number,
  spellings: Spelling[],
  previousNames: MatchedName[],
): MatchedName[] {
  const isDeeper = ({ level }: Spelling): boolean =>
    previousNames.every((previous) => previous.level < level);
  // Only names with a suffix may repeat a level or come out of order.
  const followsShortName = previousNames.at(-1)?.form === 'short';
  const matches = spellings
    .filter((spelling) => text.startsWith(spelling.text, start))
    .filter((spelling) => isDeeper(spelling) || (spelling.form !== 'short' && !followsShortName));

  // 北京市 spells both a province and a city; the first level not yet matched takes it.
  return uniqBy(
    sortBy(matches, (spelling) => !isDeeper(spelling)),
    'text',
  ).map((spelling) => ({ ...spelling, start, end: start + spelling.text.length }));
}

/** Lists every sequence of `spellings` that extends `previousNames` from the index `start`. */
function matchSequences(
  text: string,
  start: number,
  spellings: Spelling[],
  previousNames: MatchedName[] = [],
): MatchedName[][] {
  return matchNamesAt(text, start, spellings, previousNames).flatMap((name) => {
    const names = [...previousNames, name];
    const rest = text.slice(name.end);
    const canEnd = name.form === 'short' ? !NAME_CONTINUATION.test(rest) : !rest.startsWith('场');
    const canContinue = name.level !== LEVELS.locality && names.length < MAX_NAMES_PER_MENTION;
    const nextStart = text.length - rest.trimStart().length;

    return [
      ...(canEnd ? [names] : []),
      ...(canContinue ? matchSequences(text, nextStart, spellings, names) : []),
    ];
  });
}

function scoreName({ level, form }: Spelling): number {
  return level === LEVELS.locality && form === 'short' ? SHORT_LOCALITY_SCORE : SCORE_BY_FORM[form];
}

/** A mention's span excludes its locality, which stays in the street address. */
export function findMentions(text: string, candidate: RegionCandidate): Mention[] {
  const spellings = candidate.spellings.filter((spelling) => text.includes(spelling.text));
  const spans = spellings.flatMap((spelling) =>
    findSpans(text, new RegExp(spelling.text, 'g')).slice(0, MAX_OCCURRENCES_PER_SPELLING),
  );

  return uniq(spans.map(({ start }) => start)).flatMap((start) =>
    matchSequences(text, start, spellings).map((names) => ({
      candidate,
      names,
      start,
      end: names.findLast(({ level }) => level !== LEVELS.locality)?.end ?? start,
      score: sumBy(uniqBy(names, 'level'), scoreName),
    })),
  );
}
