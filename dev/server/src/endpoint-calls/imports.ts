import { randomUUID } from 'node:crypto';

import { buildAddress, CITY_CODES, type Shipper } from '../scenarios';

/** The random street and heading make each call change the account's settings. */
export async function callImportEndpoints({ api }: Shipper): Promise<void> {
  await api.getImportTemplate({ query: { language: 'zh' } }).then((reply) => reply.arrayBuffer());
  await api.setImportDefaults({
    body: { pickup: buildAddress(CITY_CODES.shanghai, { text: randomUUID() }) },
  });
  await api.importOrders({
    query: { columns: 'B:weightTonnes' },
    body: Buffer.from(`收货地址\t重量\t${randomUUID()}\n杭州市余杭区良渚路8号\t6`),
    contentType: 'text/plain',
  });
}
