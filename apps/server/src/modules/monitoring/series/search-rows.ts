import type { Context } from '../../../platform/context';
import { loadPages, type PageOptions } from './load-pages';
import { MAX_BLOCK_ROWS, type Segment, type StoredRow } from './stored-rows';

/** A search that finds too little continues with pages that are this many times larger. */
const PAGE_GROWTH_FACTOR = 16;

export interface RowSearch<Item> {
  /** Oldest first, with no overlap. */
  segments: Segment[];
  /** Returns undefined for a row that does not count. */
  toItem: (row: StoredRow) => Item | undefined;
}

/** The first `limit` items of each of `searches`, which share their statements. */
export async function searchRows<Item>(
  context: Context,
  searches: readonly RowSearch<Item>[],
  { direction, limit }: PageOptions,
): Promise<Item[][]> {
  const cursors = searches.map(({ segments, toItem }) => ({
    segments: (direction === 'asc' ? segments : segments.toReversed()).filter(
      ({ fromMs, toMs }) => fromMs <= toMs,
    ),
    toItem,
    items: [] as Item[],
  }));
  let openCursors = cursors.filter(({ segments }) => segments.length > 0);
  let pageLimit = limit;

  while (openCursors.length > 0) {
    const nextSegments = openCursors.flatMap(({ segments }) => segments.splice(0, 1));

    for await (const page of loadPages(context, nextSegments, { direction, limit: pageLimit })) {
      const { segments, toItem, items } = openCursors[page.index] as (typeof cursors)[number];
      if (page.rest) segments.unshift(page.rest);

      for (const row of page.rows) {
        const item = toItem(row);
        if (item !== undefined) items.push(item);
        if (items.length === limit) break;
      }
    }
    openCursors = openCursors.filter(
      ({ segments, items }) => segments.length > 0 && items.length < limit,
    );
    pageLimit = Math.min(pageLimit * PAGE_GROWTH_FACTOR, MAX_BLOCK_ROWS);
  }
  return cursors.map(({ items }) => items);
}

/** Yields every item of `search` in pages, oldest first. No connection is held between pages. */
export async function* streamRows<Item>(
  context: Context,
  { segments, toItem }: RowSearch<Item>,
): AsyncGenerator<Item[]> {
  const remainingSegments = [...segments];
  const options = { direction: 'asc', limit: MAX_BLOCK_ROWS } as const;

  while (remainingSegments.length > 0) {
    for await (const { rows, rest } of loadPages(
      context,
      remainingSegments.splice(0, 1),
      options,
    )) {
      if (rest) remainingSegments.unshift(rest);
      yield rows.map(toItem).filter((item) => item !== undefined);
    }
  }
}
