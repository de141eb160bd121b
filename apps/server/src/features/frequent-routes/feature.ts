import type { Feature } from '../../platform/feature';

export const frequentRoutesFeature: Feature = {};
