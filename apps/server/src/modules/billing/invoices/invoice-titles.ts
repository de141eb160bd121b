import {
  ApiError,
  MAX_INVOICE_TITLES,
  type InvoiceTitle,
  type InvoiceTitleInput,
} from '@coldchain/contract';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { lockAccount } from '../../identity';

const TITLE_COLUMNS = [
  'id',
  'title',
  'taxId',
  'address',
  'phone',
  'bankName',
  'bankAccount',
] as const;

function createTitleNotFoundError(titleId: string): ApiError {
  return new ApiError('not_found', `Invoice title ${titleId} not found`);
}

export function listInvoiceTitles({ db, accountId }: ShipperContext): Promise<InvoiceTitle[]> {
  return db
    .selectFrom('invoiceTitles')
    .select(TITLE_COLUMNS)
    .where('accountId', '=', accountId)
    .orderBy('seq', 'desc')
    .execute();
}

export function getInvoiceTitle({ db }: ShipperContext, titleId: string): Promise<InvoiceTitle> {
  return db
    .selectFrom('invoiceTitles')
    .select(TITLE_COLUMNS)
    .where('id', '=', titleId)
    .executeTakeFirstOrThrow(() => createTitleNotFoundError(titleId));
}

export function createInvoiceTitle(
  context: ShipperContext,
  input: InvoiceTitleInput,
): Promise<InvoiceTitle> {
  return runInTransaction(context, async (transaction) => {
    const { db, accountId } = transaction;
    // The lock serializes the duplicate check and the count.
    await lockAccount(transaction);

    const titles = await listInvoiceTitles(transaction);
    const duplicate = titles.find((title) => isMatch(title, input));
    if (duplicate) return duplicate;
    if (titles.length >= MAX_INVOICE_TITLES) {
      throw new ApiError('limit_reached', `At most ${MAX_INVOICE_TITLES} titles can be saved`);
    }

    return db
      .insertInto('invoiceTitles')
      .values({ ...input, accountId })
      .returning(TITLE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function updateInvoiceTitle(
  { db }: ShipperContext,
  titleId: string,
  input: InvoiceTitleInput,
): Promise<InvoiceTitle> {
  return db
    .updateTable('invoiceTitles')
    .set(input)
    .where('id', '=', titleId)
    .returning(TITLE_COLUMNS)
    .executeTakeFirstOrThrow(() => createTitleNotFoundError(titleId));
}

export async function deleteInvoiceTitle({ db }: ShipperContext, titleId: string): Promise<void> {
  await db
    .deleteFrom('invoiceTitles')
    .where('id', '=', titleId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createTitleNotFoundError(titleId));
}
