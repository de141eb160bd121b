import type { Payee } from '@coldchain/contract';
import type { Instant, Role } from '@coldchain/domain';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import type { Ports } from '../ports';
import type { Actor } from './actor';
import type { DatabaseHandles } from './database/connect';
import type { Database } from './database/tables';
import type { EventBus } from './events/event-bus';

export interface Settings {
  databaseUrl: string;
  /** Signs session tokens and keys the hashes of SMS codes. */
  secret: string;
  operationsKey: string;
  /** The whole platform's budget. Defaults to 1,000. */
  smsCodesPerDay?: number;
  /** Defaults to 60. */
  smsCodesPerAddressHour?: number;
  /** The operator's. Without it, shippers are not offered bank transfer. */
  bankAccount?: Payee;
}

/** The first argument of every use case. */
export interface Context extends Ports, DatabaseHandles {
  settings: Settings;
  /** A new long-lived hash uses `current`, and a stored one can have used any of `all`. */
  hashKeys: { current: string; all: string[] };
  /** The audit log attributes every change through `db` to this actor. */
  actor: Actor;
  db: Database;
  bus: EventBus;
  log: FastifyBaseLogger;
}

/** `db` is restricted to the shipper's rows. */
export interface ShipperContext extends Context {
  accountId: string;
  /** The member who acts. */
  userId: string;
  role: Role;
  session: { tokenHash: string; expiresAt: Instant };
}

export interface CarrierContext extends Context {
  carrierId: string;
}

/** Returns a context in which `actor` reaches every row, outside any transaction of `context`. */
export function createOwnerContext(context: Context, actor: Actor): Context {
  return { ...context, actor, db: context.getOwnerDb(actor) };
}

/** Like `createOwnerContext`, with the actor of `context`. */
export function bypassRowSecurity<Scope extends Context>(context: Scope): Scope {
  return { ...context, db: context.getOwnerDb(context.actor) };
}

/** Runs `work` with `db` bound to a transaction. Joins the current transaction if there is one. */
export function runInTransaction<Scope extends Context, Result>(
  context: Scope,
  work: (transaction: Scope) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute((db) => work({ ...context, db }));
}

/** If `work` fails, undoes its writes and rethrows, and leaves `transaction` usable. Does not nest. */
export async function runInSavepoint<Result>(
  transaction: Context,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql`savepoint before_work`.execute(transaction.db);
  try {
    return await work();
  } catch (error) {
    await sql`rollback to savepoint before_work`.execute(transaction.db);
    throw error;
  }
}
