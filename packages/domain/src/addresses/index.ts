export * from './coverage';
export * from './limits';
export * from './region-names';
export * from './search';
