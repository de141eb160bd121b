import type { ImportDefaults, SavedAnswer } from '@coldchain/contract';
import uniqBy from 'lodash/uniqBy';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { lockAccount } from '../../identity';

const MAX_SAVED_ANSWERS = 400;

interface ImportSettings {
  defaults: ImportDefaults;
  /** Newest first. */
  savedAnswers: SavedAnswer[];
}

export async function getImportSettings({
  db,
  accountId,
}: ShipperContext): Promise<ImportSettings> {
  const settings = await db
    .selectFrom('importSettings')
    .select(['defaults', 'savedAnswers'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return settings ?? { defaults: {}, savedAnswers: [] };
}

export async function updateImportSettings(
  { db, accountId }: ShipperContext,
  changes: { defaults: ImportDefaults } | { savedAnswers: string },
): Promise<void> {
  await db
    .insertInto('importSettings')
    .values({ accountId, defaults: {}, ...changes })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(changes))
    .execute();
}

export async function saveAnswers(context: ShipperContext, answers: SavedAnswer[]): Promise<void> {
  if (answers.length === 0) return;

  await runInTransaction(context, async (transaction) => {
    // The lock keeps the answers of two colleagues who import at once.
    await lockAccount(transaction);

    const { savedAnswers } = await getImportSettings(transaction);
    const newest = uniqBy([...answers, ...savedAnswers], 'answerKey').slice(0, MAX_SAVED_ANSWERS);
    await updateImportSettings(transaction, { savedAnswers: JSON.stringify(newest) });
  });
}
