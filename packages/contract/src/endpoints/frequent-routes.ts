import type { EndpointTable } from '../endpoint';

export const frequentRouteEndpoints = {} as const satisfies EndpointTable;
