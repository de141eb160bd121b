import type { EndpointTable } from '../../endpoint';
import { defineText } from '../../fields';
import { defineEnum, defineObject } from '../../schema';

export const wechatPayEndpoints = {
  getWechatPayPage: {
    summary: "Get the page at a WeChat Pay payment's `payUrl`, which opens WeChat's checkout",
    method: 'GET',
    path: '/v1/wechat-pay/checkouts/:providerRef',
    access: 'guest',
    maxRequestsPerMinute: 60,
    params: defineObject({ providerRef: defineText(64) }),
    query: defineObject({ returnTo: defineEnum(['web', 'app']) }),
    produces: ['text/html'],
  },
  receiveWechatPayCallback: {
    summary: "Receive WeChat Pay's signed notification",
    method: 'POST',
    path: '/v1/wechat-pay/callbacks',
    access: 'guest',
    consumes: ['application/json'],
  },
} as const satisfies EndpointTable;
