import type { Context } from '../../../platform/context';
import { loadPages, type PageOptions } from './load-pages';
import type { Projection } from './projections';
import type { Segment, StoredRow } from './stored-rows';

/** A search that finds too little continues with pages that are this many times larger. */
const PAGE_GROWTH_FACTOR = 16;
const MAX_PAGE_LIMIT = 8192;

export interface RowSearch<Row> {
  /** Oldest first, with no overlap. */
  segments: Segment[];
  /** Defaults to every row. */
  isMatch?: (row: Row) => boolean;
}

const isNonEmpty = ({ fromMs, toMs }: Segment): boolean => fromMs <= toMs;

/** The first `limit` matches of each of `searches`, which share their statements. */
export async function searchRows<Row extends StoredRow>(
  context: Context,
  searches: readonly RowSearch<Row>[],
  options: PageOptions<Row>,
): Promise<Row[][]> {
  const { direction, limit } = options;
  const cursors = searches.map(({ segments, isMatch }) => ({
    segments: (direction === 'asc' ? segments : segments.toReversed()).filter(isNonEmpty),
    isMatch,
    matches: [] as Row[],
  }));
  let openCursors = cursors.filter(({ segments }) => segments.length > 0);
  let pageLimit = limit;

  while (openCursors.length > 0) {
    const nextSegments = openCursors.flatMap(({ segments }) => segments.splice(0, 1));

    for await (const page of loadPages(context, nextSegments, { ...options, limit: pageLimit })) {
      const { segments, isMatch, matches } = openCursors[page.index] as (typeof cursors)[number];
      if (page.rest) segments.unshift(page.rest);

      for (const row of page.rows) {
        if (!isMatch || isMatch(row)) matches.push(row);
        if (matches.length === limit) break;
      }
    }
    openCursors = openCursors.filter(
      ({ segments, matches }) => segments.length > 0 && matches.length < limit,
    );
    pageLimit = Math.min(pageLimit * PAGE_GROWTH_FACTOR, MAX_PAGE_LIMIT);
  }
  return cursors.map(({ matches }) => matches);
}

/** Yields every match of `search` in pages, oldest first. No connection is held between pages. */
export async function* streamRows<Row extends StoredRow>(
  context: Context,
  { segments, isMatch }: RowSearch<Row>,
  projection: Projection<Row>,
): AsyncGenerator<Row[]> {
  const remainingSegments = segments.filter(isNonEmpty);
  const options = { projection, direction: 'asc', limit: MAX_PAGE_LIMIT } as const;

  while (remainingSegments.length > 0) {
    for await (const { rows, rest } of loadPages(
      context,
      remainingSegments.splice(0, 1),
      options,
    )) {
      if (rest) remainingSegments.unshift(rest);
      yield isMatch ? rows.filter(isMatch) : rows;
    }
  }
}
