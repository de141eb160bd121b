import type { Feature } from '../../platform/feature';

export const statementsFeature: Feature = {};
