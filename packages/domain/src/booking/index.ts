export * from './alternative-services';
export * from './date-ranges';
export * from './order-search';
export * from './stop-order';
