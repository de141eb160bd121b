import {
  ApiError,
  bankTransferFields,
  type BankTransfer,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { ORDER_DUE_FEN } from '../payments/payment-items';
import { findReferences } from './references';

/** More money under one reference is a payment of its own, whose `provider_ref` has a suffix. */
const REFERENCE = sql<string>`split_part(provider_ref, '/', 1)`;

export function selectBankTransfers({
  db,
}: Context): SelectQueryBuilder<Tables, 'payments', BankTransfer & { seq: number }> {
  return db
    .selectFrom('payments')
    .selectAll()
    .select([
      REFERENCE.as('reference'),
      sql<string | null>`(select company_name from accounts where id = account_id)`.as(
        'companyName',
      ),
      sql<Fen>`(
        select sum((select ${ORDER_DUE_FEN} from orders where id = payment_items.order_id))::bigint
        from payment_items where payment_id = payments.id and (is_pending or state <> 'created')
      )`.as('dueFen'),
    ])
    .where('provider', '=', sql.lit('bank_transfer'));
}

export async function getBankTransfer(context: Context, paymentId: string): Promise<BankTransfer> {
  const row = await selectBankTransfers(context)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Bank transfer ${paymentId} not found`),
    );
  return pickFields(row, bankTransferFields);
}

export async function listBankTransfers(
  context: Context,
  { reference, ...pageQuery }: PageQuery & { reference?: string },
): Promise<Page<BankTransfer>> {
  const query = selectBankTransfers(context).where(
    reference === undefined
      ? sql<boolean>`state = 'created'`
      : sql<boolean>`${REFERENCE} = any(${findReferences(reference)})`,
  );
  const page = await fetchPage(query, { table: 'payments', direction: 'asc' }, pageQuery);
  return mapPage(page, (row) => pickFields(row, bankTransferFields));
}
