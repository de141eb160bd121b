import type { CarrierQuery, CarrierSummary, Page } from '@coldchain/contract';
import { reviseSuspension } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import omit from 'lodash/omit';

import type { Context } from '../../../platform/context';
import { containsText, fetchPage, mapPage } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { changeCarrierActivity } from './carrier-activity';
import { IS_UNMERGED } from './tables';

const KEY_IDS = sql<string[]>`array(
  select id from carrier_keys where carrier_id = carriers.id order by id
)`.as('keyIds');

const VEHICLE_COUNT = sql<number>`(
  select count(*) from vehicles where carrier_id = carriers.id and ${IS_UNMERGED}
)`.as('vehicleCount');

function selectCarriers({
  db,
}: Context): SelectQueryBuilder<Tables, 'carriers', CarrierSummary & { seq: number }> {
  return db
    .selectFrom('carriers')
    .select(['id', 'seq', 'name', 'suspension', KEY_IDS, VEHICLE_COUNT]);
}

export async function listCarriers(
  context: Context,
  { name, isSuspended, ...pageQuery }: CarrierQuery,
): Promise<Page<CarrierSummary>> {
  let query = selectCarriers(context);
  if (name) query = query.where(containsText('name', name));
  if (isSuspended !== undefined) {
    query = query.where('suspension', isSuspended ? 'is not' : 'is', null);
  }

  const page = await fetchPage(query, { table: 'carriers', direction: 'desc' }, pageQuery);
  return mapPage(page, (row) => omit(row, 'seq'));
}

export async function getCarrierSummary(
  context: Context,
  carrierId: string,
): Promise<CarrierSummary> {
  const row = await selectCarriers(context).where('id', '=', carrierId).executeTakeFirstOrThrow();
  return omit(row, 'seq');
}

/** Suspends the carrier for `reason`, or reinstates it if that is null. A repeat changes nothing. */
export function setCarrierSuspension(
  context: Context,
  carrierId: string,
  reason: string | null,
): Promise<CarrierSummary> {
  return changeCarrierActivity(context, carrierId, async (transaction) => {
    const { db, clock } = transaction;
    const carrier = await getCarrierSummary(transaction, carrierId);
    const suspension = reviseSuspension(carrier.suspension, reason, clock.now());

    await db.updateTable('carriers').set({ suspension }).where('id', '=', carrierId).execute();
    return { ...carrier, suspension };
  });
}
