import { ALIPAY_ACCOUNT, ALIPAY_KEYS, APP_KEYS } from '../fakes/alipay';
import { ALIYUN_CREDENTIALS } from '../fakes/aliyun-api';
import { SMS_TEMPLATES } from '../fakes/aliyun-sms';
import { BAIDU_CREDENTIALS } from '../fakes/baidu-maps';
import { MERCHANT_KEYS, WECHAT_KEYS, WECHAT_PAY_ACCOUNT } from '../fakes/wechat-pay';

/** A valid value for each required variable, with the credentials that the fakes accept. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://127.0.0.1/unused',
  PUBLIC_URL: 'https://freight.example',
  SESSION_SECRET: '5f0c9b1e7a3d4862c1f8e0b79d246a35',
  OPERATIONS_KEY: 'b83e61d0c4f97a25e8d3160fbc7a4592',
  ALIYUN_ACCESS_KEY_ID: ALIYUN_CREDENTIALS.accessKeyId,
  ALIYUN_ACCESS_KEY_SECRET: ALIYUN_CREDENTIALS.accessKeySecret,
  ALIYUN_SMS_CODE_SIGNATURE: SMS_TEMPLATES.verification_code.signName,
  ALIYUN_SMS_CODE_TEMPLATE: SMS_TEMPLATES.verification_code.templateCode,
  ALIYUN_SMS_ALERT_TEMPLATE: SMS_TEMPLATES.temperature_alert.templateCode,
  ALIPAY_APP_ID: ALIPAY_ACCOUNT.appId,
  ALIPAY_SELLER_ID: ALIPAY_ACCOUNT.sellerId,
  ALIPAY_APP_PRIVATE_KEY: APP_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  ALIPAY_PUBLIC_KEY: ALIPAY_KEYS.publicKey.export({ type: 'spki', format: 'pem' }),
  BAIDU_MAPS_ACCESS_KEY: BAIDU_CREDENTIALS.accessKey,
};

export const WECHAT_PAY_VARIABLES = {
  WECHAT_PAY_APP_ID: WECHAT_PAY_ACCOUNT.appId,
  WECHAT_PAY_MERCHANT_ID: WECHAT_PAY_ACCOUNT.merchantId,
  WECHAT_PAY_CERTIFICATE_SERIAL: WECHAT_PAY_ACCOUNT.certificateSerial,
  WECHAT_PAY_MERCHANT_PRIVATE_KEY: MERCHANT_KEYS.privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
  WECHAT_PAY_PUBLIC_KEY_ID: WECHAT_PAY_ACCOUNT.wechatPublicKeyId,
  WECHAT_PAY_PUBLIC_KEY: WECHAT_KEYS.publicKey.export({ type: 'spki', format: 'pem' }),
  WECHAT_PAY_API_KEY: WECHAT_PAY_ACCOUNT.apiV3Key,
};
