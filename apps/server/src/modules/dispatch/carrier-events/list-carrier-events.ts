import {
  carrierEventFields,
  DEFAULT_PAGE_SIZE,
  type CarrierFeed,
  type PageQuery,
} from '@coldchain/contract';
import { sql } from 'kysely';

import { runInTransaction, type CarrierContext } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { fetchPage, pickFields } from '../../../platform/database/rows';

/**
 * Transactions do not commit in the order of `id`, so a cursor on it would skip events. `seq` is
 * assigned here instead, to the oldest `maxCount` committed events, by one reader at a time.
 */
async function assignSeqs({ db, carrierId }: CarrierContext, maxCount: number): Promise<void> {
  await lockUntilCommit(db, `events of ${carrierId}`);
  await sql`
    with unsequenced as materialized (
      select id from carrier_events where carrier_id = ${carrierId} and seq is null
      order by id limit ${maxCount}
    ), sequenced as (select id, nextval('carrier_events_seq') as seq from unsequenced)
    update carrier_events set seq = sequenced.seq from sequenced where carrier_events.id = sequenced.id
  `.execute(db);
}

export function listCarrierEvents(
  context: CarrierContext,
  { cursor = 0, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<CarrierFeed> {
  return runInTransaction(context, async (transaction) => {
    await assignSeqs(transaction, limit + 1);

    const query = transaction.db
      .selectFrom('carrierEvents')
      .selectAll()
      .where('carrierId', '=', transaction.carrierId)
      .$narrowType<{ seq: number }>();
    const page = await fetchPage(
      query,
      { table: 'carrierEvents', direction: 'asc' },
      { cursor, limit },
    );
    return {
      items: page.items.map((row) => pickFields(row, carrierEventFields)),
      nextCursor: page.items.at(-1)?.seq ?? cursor,
      hasMore: page.nextCursor !== null,
    };
  });
}
