import { DAY } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Feature } from '../../../platform/feature';
import { defineRetentionTask, hasUnfinishedOrder } from '../../../platform/jobs/retention';
import { IS_ALERT_MESSAGE } from './messages';

const MESSAGE_RETENTION = 180 * DAY;

/** A device that finds no message at or after its cursor concludes that the server was restored. */
const HAS_NEWER_MESSAGE = sql<boolean>`seq < (
  select last_seq from message_counters
  where account_id = messages.account_id and user_id = messages.user_id
)`;

/** An alert's messages are kept, because they are its order's record of who was told. */
export function createMessageRetentionFeature(): Feature {
  const task = defineRetentionTask('messages', {
    timeColumn: 'createdAt',
    retentionMs: MESSAGE_RETENTION,
    predicate: sql`
      read_at is not null and not ${IS_ALERT_MESSAGE} and ${HAS_NEWER_MESSAGE}
        and not ${hasUnfinishedOrder('messages.orderId')}
    `,
  });
  return { tasks: [task] };
}
