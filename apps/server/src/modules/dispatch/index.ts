export { createCarriersFeature } from './carriers/feature';
export { moveVehicle } from './carriers/vehicles';
export { matchingFeature } from './matching/feature';
export { lockVehicles } from './matching/vacancies';
export { receiptsFeature } from './receipts/feature';
export {
  getReceiptImage,
  getReceiptWithImage,
  listReceipts,
  listReceiptsWithImages,
} from './receipts/read-receipts';
export type { ReceiptWithImage } from './receipts/tables';
export { tripsFeature } from './trips/feature';
