import { DAY } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Feature } from '../../../platform/feature';
import { defineRetentionTask, hasUnfinishedOrder } from '../../../platform/jobs/retention';

const OFFER_RETENTION = 90 * DAY;

/** The accepted offer is kept, because repeating its acceptance returns the order. */
export function createOfferRetentionFeature(): Feature {
  const task = defineRetentionTask('offers', {
    timeColumn: 'expiresAt',
    retentionMs: OFFER_RETENTION,
    predicate: sql`
      state in ('declined', 'expired', 'withdrawn') and not ${hasUnfinishedOrder('offers.orderId')}
    `,
  });
  return { tasks: [task] };
}
