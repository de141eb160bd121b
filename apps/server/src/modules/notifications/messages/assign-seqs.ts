import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';

export type UnnumberedMessage = Omit<Row<'messages'>, 'seq'>;

function getInboxKey({ accountId, userId }: { accountId: string; userId: string }): string {
  return `${accountId} ${userId}`;
}

/** The counter rows stay locked until commit, so a member's messages commit in `seq` order. */
export async function assignSeqs(
  { db }: Context,
  messages: UnnumberedMessage[],
): Promise<Row<'messages'>[]> {
  const keys = messages.map(({ accountId, userId }) => ({ accountId, userId }));
  // Inserting in key order prevents deadlocks between concurrent batches.
  const { rows: counters } = await sql<Row<'messageCounters'>>`
    insert into message_counters (account_id, user_id, last_seq)
    select account_id, user_id, count(*) from ${toRecordSet('messageCounters', keys)}
    group by account_id, user_id
    order by account_id, user_id
    on conflict (account_id, user_id)
      do update set last_seq = message_counters.last_seq + excluded.last_seq
    returning *
  `.execute(db);

  const messagesByInbox = groupBy(messages, getInboxKey);
  return counters.flatMap((counter) => {
    const inboxMessages = messagesByInbox[getInboxKey(counter)] ?? [];
    const firstSeq = counter.lastSeq - inboxMessages.length + 1;
    return inboxMessages.map((message, index) => ({ ...message, seq: firstSeq + index }));
  });
}
