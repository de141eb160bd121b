import { ApiError, type AccountExceptions, type Page, type PageQuery } from '@coldchain/contract';
import type { AccountTerms } from '@coldchain/domain';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import type { Context } from '../../../platform/context';
import { fetchPage, mapPage } from '../../../platform/database/rows';
import { getConfig } from './platform-config';

/** Throws `not_found` if there is no such account. */
export async function getTermExceptions(
  { db }: Context,
  accountId: string,
): Promise<Partial<AccountTerms>> {
  const { exceptions } = await db
    .selectFrom('accounts')
    .leftJoin('termExceptions', 'termExceptions.accountId', 'accounts.id')
    .select('exceptions')
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Account ${accountId} not found`));
  return exceptions ?? {};
}

export async function getAccountTerms(context: Context, accountId: string): Promise<AccountTerms> {
  const { accountTerms } = await getConfig(context);
  return { ...accountTerms, ...(await getTermExceptions(context, accountId)) };
}

export async function saveTermExceptions(
  context: Context,
  { accountId, exceptions }: AccountExceptions,
): Promise<void> {
  const { db } = context;
  if (isEqual(await getTermExceptions(context, accountId), exceptions)) return;

  if (isEmpty(exceptions)) {
    await db.deleteFrom('termExceptions').where('accountId', '=', accountId).execute();
    return;
  }
  await db
    .insertInto('termExceptions')
    .values({ accountId, exceptions })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ exceptions }))
    .execute();
}

export async function listTermExceptions(
  { db }: Context,
  { accountId, ...pageQuery }: PageQuery & { accountId?: string },
): Promise<Page<AccountExceptions>> {
  const query = db
    .selectFrom('termExceptions')
    .selectAll()
    .where((eb) => eb.and({ accountId }));
  const page = await fetchPage(query, { table: 'termExceptions', direction: 'asc' }, pageQuery);
  return mapPage(page, (row) => omit(row, 'seq'));
}
