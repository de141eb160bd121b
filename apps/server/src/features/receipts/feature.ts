import type { Feature } from '../../platform/feature';

export const receiptsFeature: Feature = {};
