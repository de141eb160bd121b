import type { ApiClient, Receipt, ReceiptDetails } from '@coldchain/contract';

import { drawReceipt } from '../documents/draw-receipt';

/** A role ("warehouse receiver"), so that no specimen names a person. */
export const DEFAULT_SIGNER = '仓库收货员';

export const SAMPLE_MAILING = { courier: '示例快递', trackingNumber: 'SL0000000001' };

/** Uploads a specimen receipt as the carrier. The truck must have arrived at stop `seq`. */
export async function uploadReceipt(
  { carrier, params }: { carrier: { api: ApiClient }; params: { orderId: string } },
  { seq = 1, ...details }: Partial<ReceiptDetails> & { seq?: number } = {},
): Promise<Receipt> {
  const trip = await carrier.api.getTrip({ params });
  const stop = trip.stops[seq - 1];
  if (!stop) throw new Error(`Order ${trip.id} has no stop ${seq}`);

  return carrier.api.uploadReceipt({
    params: { ...params, seq },
    query: { signer: DEFAULT_SIGNER, ...details },
    body: await drawReceipt(trip, stop),
    contentType: 'image/jpeg',
  });
}
