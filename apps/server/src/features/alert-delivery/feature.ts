import type { Feature } from '../../platform/feature';

export const alertDeliveryFeature: Feature = {};
