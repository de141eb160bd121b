import { paymentEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineJob } from '../../../platform/jobs/jobs';
import { SEND_REFUND_JOB, sendRefund } from '../refunds/send-refund';
import { confirmPayment } from './confirm-payment';
import { listPayments, toPayment } from './read-payments';
import { receiveCallback } from './receive-callback';
import { reconcilePayment } from './reconcile-payment';
import { renderReturnPage } from './return-page';
import { startPayment } from './start-payment';
import { RECONCILE_PAYMENT_JOB } from './supersede-payment';

const MAX_CONCURRENT_GATEWAY_JOBS = 3;

export const paymentsFeature: Feature = {
  routes: defineRoutes(paymentEndpoints, {
    async startPayment(context, { params, body }) {
      const payment = await startPayment(context, params.orderId, body?.expectedAmountFen);
      const appPayUrl = await context.paymentGateway.buildAppPayUrl(payment);
      return { ...toPayment(payment), appPayUrl };
    },
    confirmPayment: (context, { params }) =>
      confirmPayment(context, params.paymentId).then(toPayment),
    listPayments: (context, { query }) => listPayments(context, query),
    getPaymentReturnPage: (_, { params }) => Promise.resolve(renderReturnPage(params.orderId)),
    receivePaymentCallback: (context, { body }) => receiveCallback(context, body),
  }),
  tasks: [
    defineJob(RECONCILE_PAYMENT_JOB, reconcilePayment, MAX_CONCURRENT_GATEWAY_JOBS),
    defineJob(SEND_REFUND_JOB, sendRefund),
  ],
};
