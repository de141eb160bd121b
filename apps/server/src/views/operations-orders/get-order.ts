import { MAX_LISTED_OFFERS, type OperationsOrder } from '@coldchain/contract';
import { MAX_CLAIMS_PER_ORDER } from '@coldchain/domain';

import { getLedger, listClaims } from '../../modules/billing';
import { getOrderRow, toOrder } from '../../modules/booking';
import { listReceipts } from '../../modules/dispatch';
import { getAccountSummary } from '../../modules/identity';
import { getConditions, listAlertNotifications, listOrderAlerts } from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import { listOrderQueues } from './queues';

function listAssignments(
  { db }: Context,
  orderId: string,
): Promise<OperationsOrder['assignments']> {
  return db
    .selectFrom('assignments')
    .innerJoin('carriers', 'carriers.id', 'assignments.carrierId')
    .select(['carrierId', 'name as carrierName', 'plate'])
    .select(['startedAt', 'endedAt', 'endReason', 'endNote'])
    .where('orderId', '=', orderId)
    .orderBy('startedAt')
    .orderBy('endedAt')
    .execute();
}

function listLatestOffers({ db }: Context, orderId: string): Promise<OperationsOrder['offers']> {
  return db
    .selectFrom('offers')
    .innerJoin('carriers', 'carriers.id', 'offers.carrierId')
    .innerJoin('vehicles', 'vehicles.id', 'offers.vehicleId')
    .select(['offers.carrierId', 'name as carrierName', 'plate', 'state', 'expiresAt'])
    .where('orderId', '=', orderId)
    .orderBy('offers.seq', 'desc')
    .limit(MAX_LISTED_OFFERS)
    .execute();
}

export async function getOrderForOperations(
  context: Context,
  orderId: string,
): Promise<OperationsOrder> {
  const order = await getOrderRow(context, orderId);

  return {
    ...toOrder(order),
    queues: await listOrderQueues(context, orderId),
    shipper: await getAccountSummary(context, order.accountId),
    assignments: await listAssignments(context, orderId),
    offers: await listLatestOffers(context, orderId),
    conditions: await getConditions(context, orderId),
    alerts: await listOrderAlerts(context, orderId),
    alertNotifications: await listAlertNotifications(context, orderId),
    receipts: await listReceipts(context, orderId),
    ledger: await getLedger(context, orderId),
    claims: (await listClaims(context, { orderId, limit: MAX_CLAIMS_PER_ORDER }, 'asc')).items,
  };
}
