import type { EndpointTable } from '../endpoint';

export const invoiceEndpoints = {} as const satisfies EndpointTable;
