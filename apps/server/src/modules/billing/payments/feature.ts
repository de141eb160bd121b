import { paymentEndpoints, wechatPayEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineJob } from '../../../platform/jobs/jobs';
import { SEND_REFUND_JOB, sendRefund } from '../refunds/send-refund';
import { getAmountDue, listUnpaidOrders } from './amount-due';
import { confirmPayment } from './confirm-payment';
import { listPaymentProviders } from './gateways';
import { getPayment, listPayments, toPayment } from './read-payments';
import { receiveCallback } from './receive-callback';
import { reconcilePayment } from './reconcile-payment';
import { renderReturnPage } from './return-page';
import { startPayment } from './start-payment';
import { RECONCILE_PAYMENT_JOB } from './supersede-payment';
import { renderWechatPayPage } from './wechat-pay-page';

const MAX_CONCURRENT_GATEWAY_JOBS = 3;

export const paymentsFeature: Feature = {
  routes: defineRoutes(paymentEndpoints, {
    getAmountDue,
    listUnpaidOrders,
    listPaymentProviders: (context) => Promise.resolve(listPaymentProviders(context)),
    startPayment: (context, { params, body }) =>
      startPayment(context, { ...body, orderIds: [params.orderId] }),
    startBatchPayment: (context, { body }) => startPayment(context, body),
    getPayment: (context, { params }) => getPayment(context, params.paymentId),
    confirmPayment: (context, { params }) =>
      confirmPayment(context, params.paymentId).then(toPayment),
    listPayments: (context, { query }) => listPayments(context, query),
    getPaymentReturnPage: (_, { params }) =>
      Promise.resolve(renderReturnPage('orders', params.orderId)),
    getBatchReturnPage: (_, { params }) =>
      Promise.resolve(renderReturnPage('payments', params.paymentId)),
    async receivePaymentCallback(context, request) {
      await receiveCallback(context, 'alipay', request);
      return { contentType: 'text/plain', content: 'success' };
    },
  }),
  tasks: [
    defineJob(RECONCILE_PAYMENT_JOB, reconcilePayment, MAX_CONCURRENT_GATEWAY_JOBS),
    defineJob(SEND_REFUND_JOB, sendRefund),
  ],
};

export const wechatPayFeature: Feature = {
  routes: defineRoutes(wechatPayEndpoints, {
    getWechatPayPage: (context, { params, query, ip }) =>
      renderWechatPayPage(context, params.providerRef, { ...query, ip }),
    receiveWechatPayCallback: (context, request) => receiveCallback(context, 'wechat_pay', request),
  }),
};
