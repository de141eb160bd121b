export { eraseBillingData } from './erase-account';
export { invoicesFeature } from './invoices/feature';
export { paymentsFeature } from './payments/feature';
export { statementsFeature } from './statements/feature';
