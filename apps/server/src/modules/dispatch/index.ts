export { createCarrierEventsFeature } from './carrier-events/feature';
export { publishCarrierEvents } from './carrier-events/publish-carrier-events';
export { CARRIER_KEY_REVOCATION_TOPIC } from './carriers/api-keys';
export { carrierDirectoryFeature, createCarriersFeature } from './carriers/feature';
export { recordReportedLocations, type ReportedLocation } from './carriers/reported-locations';
export { findVehiclesByPlate, getOwnVehicleId } from './carriers/vehicles';
export { eraseDispatchData } from './erase-account';
export { matchingFeature } from './matching/feature';
export { createOfferRetentionFeature } from './matching/offer-retention';
export { paperReceiptsFeature } from './paper-receipts/feature';
export { receiptsFeature } from './receipts/feature';
export {
  getReceiptImage,
  getReceiptWithImage,
  listReceipts,
  listReceiptsWithImages,
} from './receipts/read-receipts';
export type { ReceiptWithImage } from './receipts/tables';
export { lockVehicleForChange } from './trips/changed-load';
export { closeTrip } from './trips/close-trip';
export { scheduleDriverSms, SEND_DRIVER_SMS_JOB } from './trips/driver-sms-job';
export { recordHandlingEvent, type StepReport } from './trips/handling-events';
export { checkPickupTask, rescheduleAssignment } from './trips/no-shows';
export { PLATES_BY_STOP } from './trips/plates-by-stop';
export { getStopPlate, listAssignments } from './trips/read-assignments';
export {
  assertCarrierOwnsOrder,
  getTrip,
  listTrips,
  lockCarrierOrder,
  toTrip,
} from './trips/read-trips';
export { recordTransfer } from './trips/record-transfer';
export { isRepeatedUnassignment, unassignOrder, type Unassignment } from './trips/unassign-order';
