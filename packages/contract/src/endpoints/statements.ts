import type { EndpointTable } from '../endpoint';

export const statementEndpoints = {} as const satisfies EndpointTable;
