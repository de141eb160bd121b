import type { EndpointTable } from '../endpoint';

export const addressEndpoints = {} as const satisfies EndpointTable;
