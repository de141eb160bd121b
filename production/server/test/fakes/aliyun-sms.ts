import { formatChinaDate, toInstant } from '@coldchain/domain';
import omit from 'lodash/omit';

import { startFakeAliyunApi } from './aliyun-api';

export const SMS_TEMPLATES = {
  verification_code: { signName: '冷链登录', templateCode: 'SMS_1001' },
  temperature_alert: { signName: '冷链告警', templateCode: 'SMS_1002' },
  order_incident: { signName: '冷链告警', templateCode: 'SMS_1003' },
  driver_alert: { signName: '冷链告警', templateCode: 'SMS_1004' },
};

/** Aliyun allows one code a minute and 50 notifications a day. The fake allows as many in total. */
function isThrottled({ phone, templateCode }, sentMessages) {
  const maxCount = templateCode === SMS_TEMPLATES.verification_code.templateCode ? 1 : 50;
  const counted = sentMessages.filter(
    (sent) => sent.phone === phone && sent.templateCode === templateCode,
  );
  return counted.length >= maxCount;
}

function getResultCode(message, sentMessages) {
  const { phone, signName, templateCode, params } = message;
  const approved = Object.values(SMS_TEMPLATES);
  if (!/^1\d{10}$/.test(phone)) return 'isv.MOBILE_NUMBER_ILLEGAL';
  if (!approved.some((entry) => entry.signName === signName)) return 'isv.SMS_SIGNATURE_ILLEGAL';
  if (!approved.some((entry) => entry.templateCode === templateCode)) {
    return 'isv.SMS_TEMPLATE_ILLEGAL';
  }
  if (!Object.values(omit(params, 'plate')).every((value) => /^[A-Za-z\d]+$/.test(value))) {
    return 'isv.TEMPLATE_PARAMS_ILLEGAL';
  }
  return isThrottled(message, sentMessages) ? 'isv.BUSINESS_LIMIT_CONTROL' : 'OK';
}

export async function startFakeAliyunSms() {
  const sentMessages = [];
  /** One for each of `sentMessages`. A test can change its `SendStatus` or `date`. */
  const sendRecords = [];

  function sendSms(query) {
    const message = {
      phone: query.PhoneNumbers,
      signName: query.SignName,
      templateCode: query.TemplateCode,
      params: JSON.parse(query.TemplateParam),
    };
    const Code = getResultCode(message, sentMessages);
    const Message = `${message.phone} ${query.TemplateParam}`;
    if (Code !== 'OK') return { Code, Message };

    sentMessages.push(message);
    const BizId = `90061974693649840${sentMessages.length}^0`;
    const date = formatChinaDate(toInstant(Date.now())).replaceAll('-', '');
    sendRecords.push({ BizId, date, PhoneNum: message.phone, OutId: query.OutId, SendStatus: 3 });
    return { Code, Message, BizId };
  }

  function querySendDetails({ PhoneNumber, SendDate, BizId, CurrentPage, PageSize }) {
    const isValid = /^\d{8}$/.test(SendDate) && CurrentPage >= 1 && PageSize <= 50;
    if (!isValid) return { Code: 'isv.INVALID_PARAMETERS', Message: 'Invalid parameters' };

    const SmsSendDetailDTO = sendRecords
      .filter(({ PhoneNum, date }) => PhoneNum === PhoneNumber && date === SendDate)
      .filter((record) => BizId === undefined || record.BizId === BizId)
      .map(({ PhoneNum, OutId, SendStatus }) => ({ PhoneNum, OutId, SendStatus }));
    return { Code: 'OK', Message: 'OK', SmsSendDetailDTOs: { SmsSendDetailDTO } };
  }

  const server = await startFakeAliyunApi({ SendSms: sendSms, QuerySendDetails: querySendDetails });
  return { ...server, sentMessages, sendRecords };
}
