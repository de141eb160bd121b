export { addressesFeature } from './addresses/feature';
export { getAccountTerms, listTermExceptions, saveTermExceptions } from './config/account-terms';
export {
  getOrderAddress,
  haveSameCoordinates,
  replaceAddress,
  replaceContact,
} from './changes/order-addresses';
export { priceChange, priceWeightChange } from './changes/price-change';
export { canApplyChange, listChanges } from './changes/read-changes';
export { createRoutePlanner, type RoutePlanner } from './changes/route-planner';
export type { ChangeRow } from './changes/tables';
export { closeChange, createChange, getChangedFields } from './changes/write-changes';
export { configFeature } from './config/feature';
export { getConfig } from './config/platform-config';
export { assignCoupon } from './coupons/coupons';
export { couponsFeature } from './coupons/feature';
export { eraseBookingData } from './erase-account';
export { frequentRoutesFeature } from './frequent-routes/feature';
export { importsFeature } from './imports/feature';
export { assertExpectedTotal, bookOrder, type BatchOptions } from './orders/book-order';
export {
  findDuplicateOrder,
  findOrderByReference,
  findOrderByRequestId,
  listBatchOrders,
  toBookedOrder,
} from './orders/booked-orders';
export {
  flagExceptions,
  setOrdersBankTransferTime,
  setOrdersInvoice,
  settleOrders,
} from './orders/bulk-updates';
export { cancelOrder } from './orders/cancel-order';
export { changeAppointmentTime } from './orders/driver-details';
export { ordersFeature } from './orders/feature';
export { changeLatestArrival } from './orders/latest-arrival';
export {
  FILL_VACANCY_JOB,
  MATCH_ORDER_JOB,
  scheduleOrderJobs,
  scheduleVacancyJobs,
  START_MATCHING_JOB,
} from './orders/matching-jobs';
export { assertActionAllowed, assertOrderStatus } from './orders/order-assertions';
export { getTripEndTopic, ORDER_STATUS_TOPIC, publishOrderChange } from './orders/order-events';
export { IS_MAILING_DUE, toPaperReceipt } from './orders/paper-receipt';
export { assertValidWindow } from './orders/pickup-window';
export { planOrder } from './orders/plan-order';
export {
  createOrderNotFoundError,
  getOrderRow,
  getStop,
  IS_ASSIGNED,
  lockOrder,
  lockOrderRows,
  toOrder,
} from './orders/read-order';
export { returnToMatching, startNextMatchRound } from './orders/restart-matching';
export type { OrderRow } from './orders/tables';
export {
  CHECK_ARRIVAL_JOB,
  REVIEW_CHANGE_JOB,
  transitionOrder,
  updateOrder,
  type OrderChanges,
} from './orders/write-order';
export { createPlacesFeature } from './places/feature';
export { createMapService, type MapService } from './places/map-service';
export { createQuotesFeature } from './quotes/feature';
export { createQuoteService, type QuoteService } from './quotes/quote-service';
export { scheduleDepartureNotice } from './timetable/departure-notice';
export { timetableFeature } from './timetable/feature';
export { selectDeparture } from './timetable/select-departure';
