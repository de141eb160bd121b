import type { Server } from '@coldchain/server';
import { sql } from 'kysely';

import { READINESS_ROUTE } from './routes';

/**
 * Locks no row, but fails in a read-only session. The pool then discards that connection, so a later
 * check can reach a new primary.
 */
const WRITE_ACCESS_QUERY = sql`select from jobs where false for update`;

/** Whether the database accepts writes, and whether the LISTEN connection is open. */
export async function checkDependencies({
  context,
}: Server): Promise<{ database: boolean; listener: boolean }> {
  const database = await WRITE_ACCESS_QUERY.execute(context.db).then(
    () => true,
    () => false,
  );
  return { database, listener: context.bus.isConnected() };
}

export function registerReadinessRoute(server: Server): void {
  server.http.get(READINESS_ROUTE, async (_request, reply) => {
    const checks = await checkDependencies(server);
    const statusCode = checks.database && checks.listener ? 200 : 503;
    return reply.code(statusCode).header('cache-control', 'no-store').send(checks);
  });
}
