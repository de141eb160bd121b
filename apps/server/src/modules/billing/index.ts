export { adjustCharge } from './charges/adjust-charge';
export { chargeOrder } from './charges/charge-order';
export { HAS_OPEN_CLAIM } from './claims/open-claims';
export { eraseBillingData } from './erase-account';
export { invoicesFeature } from './invoices/feature';
export { paymentsFeature } from './payments/feature';
export { refundOrderCredit } from './refunds/request-refunds';
export { statementsFeature } from './statements/feature';
