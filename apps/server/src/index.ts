export { createServer, type Server, type ServerOptions } from './create-server';
export { getConfig } from './features/config/platform-config';
export { ProviderBusyError } from './features/places/provider-busy-error';
export { updateVacancies } from './features/matching/vacancies';
export { REJECTED_ROW_TOPIC } from './features/telemetry/ingest-pipeline';
export type { Settings } from './platform/context';
export { PermanentError } from './platform/permanent-error';
export { UnknownOutcomeError } from './platform/unknown-outcome-error';
export type * from './ports';
