import type { EndpointTable } from '../endpoint';

export const receiptEndpoints = {} as const satisfies EndpointTable;
