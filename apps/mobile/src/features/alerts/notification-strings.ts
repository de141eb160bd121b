import { defineStrings } from '../../i18n/define-strings';

export const useNotificationStrings = defineStrings({
  title: { en: 'Who was told', zh: '告警通知记录' },

  self: { en: 'You', zh: '您' },
  member: { en: 'Account member', zh: '账号成员' },
  second_contact: { en: 'Second contact {{name}}', zh: '第二联系人 {{name}}' },
  driver: { en: 'Driver {{name}}', zh: '司机 {{name}}' },

  app: { en: 'In the app', zh: '应用内消息' },
  sms: { en: 'Text message', zh: '短信' },
  call: { en: 'Phone call', zh: '电话' },

  sending: { en: 'Not confirmed', zh: '结果未知' },
  accepted: { en: 'Sent', zh: '已发送' },
  dialed: { en: 'Dialed', zh: '已拨打' },
  delivered: { en: 'Received', zh: '已收到' },
  answered: { en: 'Answered', zh: '已接听' },
  unanswered: { en: 'No answer', zh: '未接听' },
  failed: { en: 'Not reached', zh: '通知失败' },
});
