import { defineStrings } from '../../i18n/define-strings';

export const usePrivacyStrings = defineStrings({
  title: { en: 'Privacy notice', zh: '隐私政策' },
  consent: { en: 'I have read and agree to the privacy notice', zh: '我已阅读并同意隐私政策' },
  consentRequired: {
    en: 'Agree to the privacy notice to continue',
    zh: '请先阅读并同意《隐私政策》',
  },
  read: { en: 'Read', zh: '查看' },

  collected: { en: 'What we collect', zh: '我们收集的信息' },
  collectedText: {
    en: 'Your phone number, to sign you in and send alerts. The company name, addresses, contacts and invoice details that you enter. Your orders and payments. Your location only when you ask to use it as the pickup address.',
    zh: '手机号，用于登录和发送告警。您填写的公司名称、地址、联系人和开票信息。您的运单和支付记录。仅在您主动使用当前位置填写装货地址时获取位置。',
  },
  shared: { en: 'Who receives it', zh: '信息的接收方' },
  sharedText: {
    en: 'The carrier that accepts an order gets its addresses and contacts. Alibaba Cloud sends our text messages, Alipay takes payments, and Baidu Maps receives searched places and coordinates. There is no advertising or analytics.',
    zh: '接单的承运商会获得该运单的地址和联系人。短信由阿里云发送，支付由支付宝处理，搜索的地点和坐标会提供给百度地图。本应用不含广告或统计分析。',
  },
  retained: { en: 'Deleting your account', zh: '注销账号' },
  retainedText: {
    en: 'You can delete your account in Me once no order is open or unpaid. That erases your phone number, addresses, contacts, invoice titles and messages. Payments, invoices, signed receipts and temperature records are kept for accounting and food safety.',
    zh: '没有进行中或未支付的运单时，可在“我的”中注销账号。注销后将删除您的手机号、地址、联系人、发票抬头和消息。支付记录、发票、电子回单和温度记录因财务及食品安全需要予以保留。',
  },

  deleteAccount: { en: 'Delete account', zh: '注销账号' },
  deleteTitle: { en: 'Delete your account?', zh: '确定注销账号？' },
  deleted: { en: 'Your account was deleted.', zh: '账号已注销。' },
  deletedNamed: { en: 'Account {{phone}} was deleted.', zh: '账号 {{phone}} 已注销。' },
  deleteMessage: {
    en: 'Your personal data is erased, and you lose your coupons and access to past orders, reports and invoices. Download what you need first. This cannot be undone.',
    zh: '注销后将删除您的个人信息，优惠券作废，历史运单、报告和发票均无法再查看，请先下载所需文件。此操作不可恢复。',
  },
});
