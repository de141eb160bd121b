import { randomUUID } from 'node:crypto';

import {
  buildClaimTransfer,
  createOperationsClient,
  createSettledShipment,
  DEFAULT_PAYEE,
  fileClaim,
  uploadClaimPhoto,
  uploadReceipt,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

const REASON = 'Benchmark';

/** Has one claim withdrawn, one rejected, and one taken from filing to its transfer. */
export async function callClaimEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { api } = shipper;
  const operations = createOperationsClient(stack);
  const shipment = await createSettledShipment(stack, { shipper });
  await uploadReceipt(shipment);
  await api.getClaimPreview({ params: shipment.params });

  await api.withdrawClaim({ params: { claimId: (await fileClaim(shipment)).id } });
  await operations.rejectClaim({
    params: { claimId: (await fileClaim(shipment)).id },
    body: { reason: REASON },
  });

  const photoId = await uploadClaimPhoto(shipment);
  const params = { claimId: (await fileClaim(shipment, { photoIds: [photoId] })).id };
  await api.listClaims({ query: {} });
  await api.getClaim({ params });
  await api.getClaimReport({ params });
  await api.getClaimPhoto({ params: { ...params, photoId }, query: {} });
  await operations.listClaimsForOperations({ query: { state: 'submitted' } });
  await operations.getClaimForOperations({ params });
  await operations.getClaimReportForOperations({ params });
  await operations.getClaimPhotoForOperations({ params: { ...params, photoId }, query: {} });
  await operations.getClaimReceiptImage({ params: { ...params, seq: 1 } });

  await operations.requestClaimInformation({
    params,
    body: { requestId: randomUUID(), reason: REASON },
  });
  await api.answerClaim({ params, body: { requestId: randomUUID(), text: REASON, photoIds: [] } });
  await operations.approveClaim({
    params,
    body: { freightReductionFen: 100, compensationFen: 100, reason: REASON },
  });
  await api.setClaimPayee({ params, body: DEFAULT_PAYEE });
  await operations.recordClaimTransfer({ params, body: buildClaimTransfer(stack.clock.now()) });
}
