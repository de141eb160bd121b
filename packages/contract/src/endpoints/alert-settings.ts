import type { EndpointTable } from '../endpoint';

export const alertSettingsEndpoints = {} as const satisfies EndpointTable;
