import { createBatch, startBatch } from './batches';
import { test } from './fixtures';

export const startTransfer = (batch) => startBatch(batch, { provider: 'bank_transfer' });
export const cancelTransfer = ({ shipper }, { id }) =>
  shipper.api.cancelBankTransfer({ params: { paymentId: id } });
export const listManualRefunds = async (operations) =>
  (await operations.listManualRefunds({ query: {} })).items;

/** `transfer` is the pending bank transfer of the three orders of `batch`. */
export const bankTransferTest = test.extend({
  batch: async ({ stack }, use) => use(await createBatch(stack)),
  transfer: async ({ batch }, use) => use(await startTransfer(batch)),
});
