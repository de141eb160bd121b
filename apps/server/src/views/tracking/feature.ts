import { trackingEndpoints } from '@coldchain/contract';

import { getReceiptImage } from '../../modules/dispatch';
import {
  createLinkAuthenticator,
  createLinkExpiryTask,
  createTrackingLink,
  listTrackingLinks,
  revokeTrackingLink,
  type ArrivalEstimator,
} from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { getTrackedDelivery, getTrackedTemperature } from './tracked-delivery';

export function createTrackingFeature(
  serverContext: Context,
  estimateOrderArrivals: ArrivalEstimator,
): Feature {
  return {
    authenticators: { tracking: createLinkAuthenticator(serverContext) },
    routes: defineRoutes(trackingEndpoints, {
      listTrackingLinks: (context, { params }) => listTrackingLinks(context, params.orderId),
      createTrackingLink: (context, { params }) =>
        createTrackingLink(context, params.orderId, params.seq),
      revokeTrackingLink: (context, { params }) =>
        revokeTrackingLink(context, params.orderId, params.seq),
      getTrackedDelivery: (context) => getTrackedDelivery(context, estimateOrderArrivals),
      getTrackedTemperature,
      getTrackedReceiptImage: (context) =>
        getReceiptImage(context, context.orderId, context.stopSeq),
    }),
    tasks: [createLinkExpiryTask()],
  };
}
