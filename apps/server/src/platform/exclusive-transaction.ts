import { ApiError } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import { Mutex, withTimeout, type MutexInterface } from 'async-mutex';
import { LRUCache } from 'lru-cache';

import { runInTransaction, type Context } from './context';
import { lockUntilCommit } from './database/locks';

const MAX_WAIT = 12 * SECOND;

function createMutex(lockName: string): MutexInterface {
  const message = `Waited ${MAX_WAIT} ms for other changes to the ${lockName}`;
  const error = new ApiError('unavailable', message, { retryAfterSeconds: 1 });
  return withTimeout(new Mutex(), MAX_WAIT, error);
}

/** Evicting a mutex in use is harmless, because the advisory lock provides the exclusion. */
const mutexes = new LRUCache<string, MutexInterface>({ max: 1000, memoMethod: createMutex });

/**
 * Runs `work` in a transaction that holds the advisory lock `lockName`. Callers with the same
 * `lockName` queue in memory first, so that together they occupy one pooled connection.
 */
export function runInExclusiveTransaction<Scope extends Context, Result>(
  context: Scope,
  lockName: string,
  work: (transaction: Scope) => Promise<Result>,
): Promise<Result> {
  return mutexes.memo(lockName).runExclusive(() =>
    runInTransaction(context, async (transaction) => {
      await lockUntilCommit(transaction.db, lockName);
      return work(transaction);
    }),
  );
}
