import {
  buildAddress,
  CITY_CODES,
  createOperationsClient,
  createSettledShipment,
  SAMPLE_MAILING,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

/** Takes a new order's paper receipt through each of its endpoints. */
export async function callPaperReceiptEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { carrier, params } = await createSettledShipment(stack, { shipper, receiptReturn: true });

  await shipper.api.setMailingAddress({ params, body: buildAddress(CITY_CODES.beijing) });
  await carrier.api.mailPaperReceipt({ params, body: SAMPLE_MAILING });
  await createOperationsClient(stack).mailPaperReceiptForOperations({
    params,
    body: { ...SAMPLE_MAILING, trackingNumber: 'SL0000000002', reason: 'Wrong number' },
  });
  await shipper.api.confirmPaperReceipt({ params });
}
