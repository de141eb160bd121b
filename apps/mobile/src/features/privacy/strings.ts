import { defineStrings } from '../../i18n/define-strings';

export const usePrivacyStrings = defineStrings({
  policy: { en: 'Privacy policy', zh: '隐私政策' },
  agreement: { en: 'User agreement', zh: '用户协议' },
  consent: {
    en: 'I have read and agree to the privacy policy and the user agreement',
    zh: '我已阅读并同意《隐私政策》和《用户协议》',
  },
  consentRequired: {
    en: 'Agree to the privacy policy and the user agreement to continue',
    zh: '请先阅读并同意《隐私政策》和《用户协议》',
  },

  promptTitle: { en: 'Your privacy', zh: '个人信息保护提示' },
  consentNeeded: { en: 'Booking and signing in need your consent', zh: '下单和登录前需要您的同意' },
  summaryData: {
    en: 'We use your phone number, addresses and contacts to carry your orders and send alerts.',
    zh: '我们使用您的手机号、地址和联系人来完成运输并发送告警。',
  },
  summaryRecipients: {
    en: 'Carriers, Baidu Maps, Alipay, WeChat Pay and Alibaba Cloud get what they need for transport, maps, payments and texts.',
    zh: '承运方、百度地图、支付宝、微信支付和阿里云会获得运输、地图、支付和短信所需的信息。',
  },
  summaryPermissions: {
    en: 'Location, camera and notifications are optional. We ask for each separately.',
    zh: '位置、相机和通知权限会另行询问，您可以拒绝。',
  },
  summaryChoice: {
    en: 'Agreeing accepts the two documents below. If you decline, you can still browse services and coverage.',
    zh: '同意即表示您接受以下两份文件。不同意仍可浏览服务介绍和服务范围。',
  },
  agree: { en: 'Agree and continue', zh: '同意并继续' },
  decline: { en: 'Decline and browse', zh: '不同意，仅浏览' },

  withdraw: { en: 'Withdraw consent', zh: '撤回同意' },
  withdrawTitle: { en: 'Withdraw your consent?', zh: '确定撤回同意？' },
  withdrawMessage: {
    en: 'You can still browse services and coverage. To book or sign in, you will need to agree again.',
    zh: '撤回后仍可浏览服务介绍和服务范围，下单或登录需重新同意。',
  },
  withdrawAccountMessage: {
    en: 'This device signs out, discards your draft and shows no more notifications. Open orders and alerts by text message continue. To erase your data, delete the account instead.',
    zh: '本机将退出登录、清除草稿，且不再显示通知。进行中的运单和短信告警不受影响。如需删除个人信息，请注销账号。',
  },

  operator: { en: 'Operator and contact', zh: '运营方及联系方式' },
  operatorName: {
    en: '{{name}} (“we”) runs this service.',
    zh: '本服务由{{name}}（“我们”）运营。',
  },
  operatorPhone: { en: 'Phone', zh: '电话' },
  operatorEmail: { en: 'Email', zh: '邮箱' },
  operatorAddress: { en: 'Address', zh: '地址' },
  operatorUnset: {
    en: 'The operator has not published its name and contact details yet.',
    zh: '运营方尚未公布名称和联系方式。',
  },
  icpFiling: { en: 'ICP filing: {{number}}', zh: 'ICP 备案号：{{number}}' },

  deleteAccount: { en: 'Delete account', zh: '注销账号' },
  deleteTitle: { en: 'Delete your account?', zh: '确定注销账号？' },
  deleted: { en: 'Your account was deleted.', zh: '账号已注销。' },
  deletedNamed: { en: 'Account {{phone}} was deleted.', zh: '账号 {{phone}} 已注销。' },
  deleteSharedMessage: {
    en: 'You leave the accounts that you share, and your colleagues keep their data. The rest applies to accounts that only you use.',
    zh: '您将退出与同事共用的账号，其中的数据仍由同事保留。以下说明仅适用于您独自使用的账号。',
  },
  deleteMessage: {
    en: 'Your personal data is erased, and you lose your coupons and access to past orders, reports and invoices. Download what you need first. This cannot be undone.',
    zh: '注销后将删除您的个人信息，优惠券作废，历史运单、报告和发票均无法再查看，请先下载所需文件。此操作不可恢复。',
  },
});
