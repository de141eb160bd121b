export { createServer, type Server, type ServerOptions } from './create-server';
export type { Settings } from './platform/context';
export { PermanentError } from './platform/permanent-error';
export { UnknownOutcomeError } from './platform/unknown-outcome-error';
export type * from './ports';
