import { ENDPOINTS } from '@coldchain/contract';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from 'vitest';

import { readImport } from '../../src/modules/booking/imports/read-import';
import { buildWorkbook } from './workbooks';

export const STOP = '浙江省杭州市余杭区良渚路8号';

/** Reads `file` in this process, on 8 January 2027 at 10:00 in China unless `hints` has `now`. */
export async function importFile(file, hints = {}) {
  const { reply } = await readImport(Buffer.from(file), {
    now: '2027-01-08T02:00:00.000Z',
    answers: {},
    savedAnswers: [],
    defaults: {},
    addressBook: [],
    markets: DEFAULT_CONFIG.markets,
    ...hints,
  });
  expect(ENDPOINTS.importOrders.reply.validate(reply, { convert: false }).error).toBeUndefined();
  return reply;
}

export async function importRows(rows, hints) {
  return importFile(await buildWorkbook({ Orders: rows }), hints);
}

/** Imports one order that has `cells`, by heading, after a reference and a drop-off phone. */
export async function importCells(cells, hints) {
  const order = { 客户单号: 'SO-1', 收货电话: '13900000001', ...cells };
  const { rows, ...reply } = await importRows([Object.keys(order), Object.values(order)], hints);
  return { ...reply, ...rows[0] };
}

export function toChinaInstant(wallClock) {
  return new Date(`${wallClock}+08:00`).toISOString();
}
