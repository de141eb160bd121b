export { createServer, type Server, type ServerOptions } from './create-server';
export { getConfig } from './modules/booking/config/platform-config';
export { ProviderBusyError } from './modules/booking/places/provider-busy-error';
export { updateVacancies } from './modules/dispatch/matching/vacancies';
export { REJECTED_ROW_TOPIC } from './modules/monitoring/telemetry/ingest-pipeline';
export type { Settings } from './platform/context';
export { PermanentError } from './platform/permanent-error';
export { UnknownOutcomeError } from './platform/unknown-outcome-error';
export type * from './ports';
