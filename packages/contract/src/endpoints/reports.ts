import type { EndpointTable } from '../endpoint';

export const reportEndpoints = {} as const satisfies EndpointTable;
