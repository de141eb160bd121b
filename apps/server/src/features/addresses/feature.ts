import type { Feature } from '../../platform/feature';

export const addressesFeature: Feature = {};
