import { paymentEndpoints } from '@coldchain/contract';
import { toInstant } from '@coldchain/domain';
import type { Clock, PaymentGateway, Ports, SmsSender } from '@coldchain/server';

import { AlipayGateway } from './adapters/alipay-gateway';
import { createAliyunSmsSender } from './adapters/aliyun-sms-sender';
import { createBaiduClient } from './adapters/baidu-client';
import { createBaiduDistanceProvider } from './adapters/baidu-distance-provider';
import { createBaiduGeocoder } from './adapters/baidu-geocoder';
import type { Environment } from './environment/environment';
import { createReturnUrls } from './return-urls';

const systemClock: Clock = { now: () => toInstant(Date.now()) };

function createSmsSender(environment: Environment): SmsSender {
  return createAliyunSmsSender({
    baseUrl: environment.ALIYUN_SMS_URL,
    accessKeyId: environment.ALIYUN_ACCESS_KEY_ID,
    accessKeySecret: environment.ALIYUN_ACCESS_KEY_SECRET,
    templates: {
      verification_code: {
        signName: environment.ALIYUN_SMS_CODE_SIGNATURE,
        templateCode: environment.ALIYUN_SMS_CODE_TEMPLATE,
      },
      temperature_alert: {
        signName: environment.ALIYUN_SMS_ALERT_SIGNATURE,
        templateCode: environment.ALIYUN_SMS_ALERT_TEMPLATE,
      },
      order_incident: {
        signName: environment.ALIYUN_SMS_ALERT_SIGNATURE,
        templateCode: environment.ALIYUN_SMS_INCIDENT_TEMPLATE,
      },
    },
  });
}

function createAlipayGateway(environment: Environment): PaymentGateway {
  return new AlipayGateway({
    baseUrl: environment.ALIPAY_URL,
    appId: environment.ALIPAY_APP_ID,
    sellerId: environment.ALIPAY_SELLER_ID,
    appPrivateKey: environment.ALIPAY_APP_PRIVATE_KEY,
    alipayPublicKey: environment.ALIPAY_PUBLIC_KEY,
    callbackUrl: environment.PUBLIC_URL + paymentEndpoints.receivePaymentCallback.path,
    ...createReturnUrls(environment.PUBLIC_URL),
    clock: systemClock,
  });
}

export function createPorts(environment: Environment): Ports {
  const baiduClient = createBaiduClient({
    baseUrl: environment.BAIDU_MAPS_URL,
    accessKey: environment.BAIDU_MAPS_ACCESS_KEY,
    secretKey: environment.BAIDU_MAPS_SECRET_KEY,
    requestsPerSecond: environment.BAIDU_MAPS_REQUESTS_PER_SECOND,
    clock: systemClock,
  });

  return {
    clock: systemClock,
    smsSender: createSmsSender(environment),
    paymentGateways: { alipay: createAlipayGateway(environment) },
    geocoder: createBaiduGeocoder(baiduClient, environment.BAIDU_MAPS_SEARCHES_PER_DAY),
    distanceProvider: createBaiduDistanceProvider(
      baiduClient,
      environment.BAIDU_MAPS_ROUTES_PER_DAY,
    ),
  };
}
