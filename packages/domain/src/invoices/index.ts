export * from './invoice-state';
export * from './month';
export * from './statement';
export * from './tax-id';
