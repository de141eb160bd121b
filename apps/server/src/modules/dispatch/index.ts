export { createCarriersFeature } from './carriers/feature';
export { moveVehicle } from './carriers/vehicles';
export { eraseDispatchData } from './erase-account';
export { matchingFeature } from './matching/feature';
export { receiptsFeature } from './receipts/feature';
export {
  getReceiptImage,
  getReceiptWithImage,
  listReceipts,
  listReceiptsWithImages,
} from './receipts/read-receipts';
export type { ReceiptWithImage } from './receipts/tables';
export { assertCarrierOwnsOrder, getTrip, listTrips, toTrip } from './trips/read-trips';
