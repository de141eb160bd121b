import { trackingEndpoints } from '@coldchain/contract';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
import type { ArrivalEstimator } from '../arrivals/arrival-estimator';
import { getReceiptImage } from '../receipts/read-receipts';
import { createLinkAuthenticator } from './link-authenticator';
import { getTrackedDelivery, getTrackedTemperature } from './tracked-delivery';
import { createTrackingLink, listTrackingLinks, revokeTrackingLink } from './tracking-links';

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
    tasks: [defineExpiryTask('trackingLinks')],
  };
}
