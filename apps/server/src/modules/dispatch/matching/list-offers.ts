import { offerFields, type Offer, type Page, type PageQuery } from '@coldchain/contract';
import { computeOfferedFen } from '@coldchain/domain';
import round from 'lodash/round';

import type { CarrierContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import { IS_OPEN_OFFER } from './tables';

export async function listOffers(
  { db, clock, carrierId }: CarrierContext,
  pageQuery: PageQuery,
): Promise<Page<Offer>> {
  const query = db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .selectAll('offers')
    .select([
      'serviceType',
      'cityCodes',
      'distanceKm',
      'windowStart',
      'windowEnd',
      'latestArrivalAt',
      'departure',
      'priceLines',
    ])
    .select([
      'goodsCategory',
      'goodsName',
      'tempBand',
      'tempRange',
      'weightKg',
      'volumeM3',
      'pieces',
    ])
    .where('offers.carrierId', '=', carrierId)
    .where(IS_OPEN_OFFER)
    .where('expiresAt', '>', clock.now())
    .whereRef('offers.matchRound', '=', 'orders.matchRound')
    .where('status', '=', 'pending_match');
  const page = await fetchPage(query, { table: 'offers', direction: 'asc' }, pageQuery);

  return mapPage(page, (row) => {
    const offeredFen = computeOfferedFen(row.priceLines);
    const pickupDistanceKm = round(row.pickupDistanceKm, 1);
    return pickFields({ ...row, offeredFen, pickupDistanceKm }, offerFields);
  });
}
