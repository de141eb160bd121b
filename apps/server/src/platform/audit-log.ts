/** Triggers write the audit log, from the `Actor` that each transaction declares. */
import { addMs, DAY, MINUTE } from '@coldchain/domain';

import { createOwnerContext, type Context } from './context';
import type { RequestOrigin } from './http/routes';
import type { Task } from './jobs/task';

/** Three years, with a leap day. */
const AUDIT_RETENTION = (3 * 365 + 1) * DAY;
const MAX_DELETIONS_PER_RUN = 5000;

/** For operations, returns a context whose changes are logged with `action` and the request's `reason`. */
export function attributeChanges(
  context: Context,
  action: string,
  { body, query }: RequestOrigin & Partial<Record<'body' | 'query', { reason?: string }>>,
): Context {
  const { actor } = context;
  if (actor.kind !== 'operations') return context;
  return createOwnerContext(context, { ...actor, action, reason: body?.reason ?? query?.reason });
}

export const auditExpiryTask: Task = {
  name: 'delete-expired-auditEntries',
  intervalMs: MINUTE,
  maxDutyCycle: 0.25,
  async runNext({ db, clock }) {
    const expiredSeqs = db
      .selectFrom('auditEntries')
      .select('seq')
      .where('at', '<', addMs(clock.now(), -AUDIT_RETENTION))
      .orderBy('at')
      .limit(MAX_DELETIONS_PER_RUN);
    const { numDeletedRows } = await db
      .deleteFrom('auditEntries')
      .where('seq', 'in', expiredSeqs)
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows) === MAX_DELETIONS_PER_RUN;
  },
};
