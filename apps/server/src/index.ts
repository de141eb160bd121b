export { createServer, type Server, type ServerOptions } from './create-server';
export type { Settings } from './platform/context';
export type * from './ports';
