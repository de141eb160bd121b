import { defineStrings } from '../../i18n/define-strings';

export const useMeStrings = defineStrings({
  title: { en: 'Me', zh: '我的' },
  account: { en: 'Account {{phone}}', zh: '账号 {{phone}}' },
  companyName: { en: 'Company name', zh: '公司名称' },
  noCompanyName: { en: 'No company name yet', zh: '未填写公司名称' },
  editCompanyName: { en: 'Edit company name', zh: '修改公司名称' },
  companyNameInvalid: {
    en: 'Use one line of up to 100 characters',
    zh: '请输入不超过 100 个字符的单行文字',
  },
  addressBook: { en: 'Address book', zh: '地址簿' },
  invoiceTitles: { en: 'Invoice titles', zh: '发票抬头' },

  notifications: { en: 'Notifications', zh: '消息通知' },
  notificationsHint: {
    en: 'The inbox still lists the messages turned off here.',
    zh: '关闭后不再提醒，消息仍保留在消息中心。',
  },
  temperature: { en: 'Temperature alerts', zh: '温度告警' },
  matching: { en: 'Truck matching', zh: '找车进展' },
  unloading: { en: 'Deliveries', zh: '卸货送达' },
  invoices: { en: 'Invoice results', zh: '开票结果' },

  sms: { en: 'Alerts by text message', zh: '短信告警' },
  smsToggle: { en: 'Text unanswered alerts', zh: '未确认的告警发短信' },
  smsOnDetail: {
    en: 'Sent if an alert is not acknowledged within {{minutes}} minutes.',
    zh: '告警 {{minutes}} 分钟内未确认即发送。',
  },
  smsAndCallDetail: {
    en: 'Sent if an alert is not acknowledged within {{minutes}} minutes. If the goods left the safe range, a phone call follows {{callMinutes}} minutes later.',
    zh: '告警 {{minutes}} 分钟内未确认即发送。超出温区的告警再过 {{callMinutes}} 分钟仍未确认，将电话通知。',
  },
  smsOffWarning: {
    en: 'While the app is closed, alerts reach nobody',
    zh: '应用关闭期间，没有人会收到告警',
  },
  smsRouting: {
    en: 'Whoever booked the order is texted first, and the owners {{minutes}} minutes later.',
    zh: '短信先发给下单人，{{minutes}} 分钟后仍未确认再发给管理员。',
  },
  smsOffOwner: {
    en: 'You are still texted when an alert would reach nobody else',
    zh: '告警没有其他接收人时，仍会给您发短信',
  },
  smsOffDispatcher: {
    en: 'Texts about your orders go to an owner or the second contact',
    zh: '您所下运单的告警短信将发给管理员或第二联系人',
  },
  secondContact: { en: 'Second contact', zh: '第二联系人' },
  addContact: { en: 'Add a second contact', zh: '添加第二联系人' },
  addContactDetail: { en: 'Gets the same texts as you', zh: '与您同时收到告警短信' },
  contactIntro: {
    en: 'We send a code to their phone. Ask them for it to confirm that they agree.',
    zh: '验证码将发送到对方手机，请向对方索取，以确认其同意接收告警。',
  },
  contactIsSelf: { en: 'Enter a number other than your own', zh: '请输入您本人以外的手机号' },
  confirmContact: { en: 'Confirm contact', zh: '确认添加' },
  removeContact: { en: 'Remove second contact', zh: '移除第二联系人' },
  removeContactMessage: {
    en: '{{phone}} will no longer get your alerts.',
    zh: '{{phone}} 将不再收到您的告警短信。',
  },
  remove: { en: 'Remove', zh: '移除' },

  language: { en: 'Language', zh: '语言' },
  followDevice: { en: 'Follow device', zh: '跟随系统' },

  signOut: { en: 'Sign out', zh: '退出登录' },
  signOutTitle: { en: 'Sign out?', zh: '退出登录？' },
  signOutMessage: {
    en: 'Saved pages and any unfinished order are removed from this device. Your shipments carry on.',
    zh: '将清除本机的缓存数据和未提交的运单草稿，进行中的运单不受影响。',
  },
});
