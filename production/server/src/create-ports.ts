import { buildPath, paymentEndpoints, wechatPayEndpoints } from '@coldchain/contract';
import { toInstant } from '@coldchain/domain';
import type {
  Clock,
  EmailSender,
  PaymentGateway,
  Ports,
  SmsSender,
  VoiceCaller,
} from '@coldchain/server';

import { AlipayGateway } from './adapters/alipay-gateway';
import { createAliyunSmsSender } from './adapters/aliyun-sms-sender';
import { createAliyunVoiceCaller } from './adapters/aliyun-voice-caller';
import { createBaiduClient } from './adapters/baidu-client';
import { createBaiduDistanceProvider } from './adapters/baidu-distance-provider';
import { createBaiduGeocoder } from './adapters/baidu-geocoder';
import { createSmtpEmailSender } from './adapters/smtp-email-sender';
import { WechatPayGateway } from './adapters/wechat-pay-gateway';
import { hasWechatPay, type Environment } from './environment/environment';
import { LOOPBACK_HOSTNAMES } from './environment/parsers';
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
      driver_alert: {
        signName: environment.ALIYUN_SMS_ALERT_SIGNATURE,
        templateCode: environment.ALIYUN_SMS_DRIVER_TEMPLATE,
      },
      order_incident: {
        signName: environment.ALIYUN_SMS_ALERT_SIGNATURE,
        templateCode: environment.ALIYUN_SMS_INCIDENT_TEMPLATE,
      },
    },
  });
}

function createVoiceCaller(environment: Environment): VoiceCaller | undefined {
  if (!environment.ALIYUN_VOICE_ALERT_TEMPLATE) return undefined;

  return createAliyunVoiceCaller({
    baseUrl: environment.ALIYUN_VOICE_URL,
    accessKeyId: environment.ALIYUN_ACCESS_KEY_ID,
    accessKeySecret: environment.ALIYUN_ACCESS_KEY_SECRET,
    templateCode: environment.ALIYUN_VOICE_ALERT_TEMPLATE,
    callerNumber: environment.ALIYUN_VOICE_CALLER_NUMBER,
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

function createWechatPayGateway(environment: Environment): PaymentGateway | undefined {
  if (!hasWechatPay(environment)) return undefined;

  const { getWechatPayPage, receiveWechatPayCallback } = wechatPayEndpoints;
  return new WechatPayGateway({
    baseUrl: environment.WECHAT_PAY_URL,
    appId: environment.WECHAT_PAY_APP_ID,
    merchantId: environment.WECHAT_PAY_MERCHANT_ID,
    certificateSerial: environment.WECHAT_PAY_CERTIFICATE_SERIAL,
    merchantPrivateKey: environment.WECHAT_PAY_MERCHANT_PRIVATE_KEY,
    wechatPublicKeyId: environment.WECHAT_PAY_PUBLIC_KEY_ID,
    wechatPublicKey: environment.WECHAT_PAY_PUBLIC_KEY,
    apiV3Key: environment.WECHAT_PAY_API_KEY,
    callbackUrl: environment.PUBLIC_URL + receiveWechatPayCallback.path,
    getPayUrl: (providerRef, returnTo) =>
      environment.PUBLIC_URL +
      buildPath(getWechatPayPage, { params: { providerRef }, query: { returnTo } }),
    ...createReturnUrls(environment.PUBLIC_URL),
    clock: systemClock,
  });
}

function createEmailSender(environment: Environment): EmailSender | undefined {
  const {
    SMTP_HOST: host,
    SMTP_PORT: port,
    SMTP_USER: user,
    SMTP_PASSWORD: password,
    SMTP_FROM: from,
  } = environment;
  if (!host || !user || !password || !from) return undefined;

  const requiresTls = !LOOPBACK_HOSTNAMES.includes(host);
  return createSmtpEmailSender({ host, port, requiresTls, user, password, from });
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
    voiceCaller: createVoiceCaller(environment),
    emailSender: createEmailSender(environment),
    paymentGateways: {
      alipay: createAlipayGateway(environment),
      wechat_pay: createWechatPayGateway(environment),
    },
    geocoder: createBaiduGeocoder(baiduClient, environment.BAIDU_MAPS_SEARCHES_PER_DAY),
    distanceProvider: createBaiduDistanceProvider(
      baiduClient,
      environment.BAIDU_MAPS_ROUTES_PER_DAY,
    ),
  };
}
