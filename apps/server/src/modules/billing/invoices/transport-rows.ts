import type { TransportRow } from '@coldchain/contract';
import { getCity, getEqualShareFen, type Fen, type Place } from '@coldchain/domain';
import { TERMS } from '@coldchain/presentation';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { PLATES_BY_STOP } from '../../dispatch';
import { selectOrdersOfInvoice } from './invoice-orders';
import { getInvoiceRow } from './invoice-rows';

/** The tax system's term for any road vehicle. */
const VEHICLE_KIND = '公路运输';
const UNNAMED_GOODS = '冷链货物';

interface CarriedOrder extends Pick<
  OrderRow,
  'number' | 'pickup' | 'stops' | 'goodsName' | 'goodsCategory'
> {
  amountFen: Fen;
  platesByStop: string[][];
}

/** Leaves out the street, so that deleting the account changes no row. A municipality is named once. */
function formatRegion({ cityCode, districtCode }: Place): string {
  const { province, name, districts } = getCity(cityCode);
  const district = districts.find(({ code }) => code === districtCode);
  return uniq(compact([province.name, name, district?.name])).join('');
}

function getGoodsName({ goodsName, goodsCategory }: CarriedOrder): string {
  if (goodsName) return goodsName;
  return goodsCategory === 'other' ? UNNAMED_GOODS : TERMS[goodsCategory].zh;
}

/** One row for each stop and each vehicle that carried its goods. */
function buildOrderRows(order: CarriedOrder): TransportRow[] {
  const legs = order.stops.flatMap(({ address }, index) =>
    (order.platesByStop[index] ?? []).map((plate) => ({
      destination: formatRegion(address),
      plate,
    })),
  );

  return legs.map((leg, index) => ({
    origin: formatRegion(order.pickup),
    ...leg,
    vehicleKind: VEHICLE_KIND,
    goodsName: getGoodsName(order),
    amountFen: getEqualShareFen(order.amountFen, legs.length, index),
    orderNumbers: [order.number],
  }));
}

function mergeEqualRows(rows: TransportRow[]): TransportRow[] {
  const rowsByKey = new Map<string, TransportRow>();

  for (const row of rows) {
    const key = JSON.stringify([row.origin, row.destination, row.plate, row.goodsName]);
    const mergedRow = rowsByKey.get(key) ?? { ...row, amountFen: 0, orderNumbers: [] };
    mergedRow.amountFen += row.amountFen;
    mergedRow.orderNumbers.push(...row.orderNumbers);
    rowsByKey.set(key, mergedRow);
  }
  return [...rowsByKey.values()].map((row) => ({ ...row, orderNumbers: uniq(row.orderNumbers) }));
}

export async function listInvoiceTransportRows(
  context: Context,
  invoiceId: string,
): Promise<TransportRow[]> {
  const orders = await selectOrdersOfInvoice(context, await getInvoiceRow(context, invoiceId))
    .select(['pickup', 'stops', 'goodsName', 'goodsCategory', PLATES_BY_STOP.as('platesByStop')])
    .execute();
  return mergeEqualRows(orders.flatMap(buildOrderRows));
}
