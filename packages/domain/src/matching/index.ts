export * from './limits';
export * from './match-progress';
export * from './ranking';
export * from './vacancy';
