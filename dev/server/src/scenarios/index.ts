/** Scenarios drive a stack through its HTTP API, for simulators, replay, tests and benchmarks. */
export * from './bank-transfers';
export * from './carriers';
export * from './changes';
export * from './claims';
export * from './gateway-callbacks';
export * from './invoices';
export * from './ledger';
export * from './operations';
export * from './orders';
export * from './pickups';
export * from './receipts';
export * from './shipments';
export * from './shippers';
export * from './telemetry';
export * from './transfers';
