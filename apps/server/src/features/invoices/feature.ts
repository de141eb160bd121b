import type { Feature } from '../../platform/feature';

export const invoicesFeature: Feature = {};
