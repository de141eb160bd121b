import { defineStrings } from '../../i18n/define-strings';

export const useSignInStrings = defineStrings({
  signIn: { en: 'Sign in', zh: '登录' },
  intro: {
    en: 'A new number gets an account and a welcome gift.',
    zh: '未注册的手机号将自动创建账号，并获赠新人礼包。',
  },
  phone: { en: 'Phone number', zh: '手机号' },
  phoneInvalid: { en: 'Enter an 11-digit mobile number', zh: '请输入 11 位手机号' },
  code: { en: 'SMS code', zh: '短信验证码' },
  codeInvalid: { en: 'Enter the 6-digit code', zh: '请输入 6 位验证码' },
  codeSent: {
    en: 'Code sent to {{phone}}. It is valid for 5 minutes.',
    zh: '验证码已发送至 {{phone}}，5 分钟内有效。',
  },
  codeMayArrive: {
    en: 'If a code still arrives, you can use it.',
    zh: '如仍收到验证码，可直接使用。',
  },
  codeConsumed: {
    en: 'The connection dropped while signing in, and that code is no longer valid. Get a new one.',
    zh: '登录时连接中断，该验证码已失效，请重新获取。',
  },
  sendCode: { en: 'Send code', zh: '获取验证码' },
  resendIn: { en: 'Resend in {{seconds}} s', zh: '{{seconds}} 秒后重发' },
  unavailable: { en: 'Sign-in unavailable, retry', zh: '暂时无法登录，请重试' },
  promptTitle: { en: 'Sign in to continue', zh: '登录后继续' },
  promptDetail: {
    en: 'Your shipments, coupons and invoices are kept in your account.',
    zh: '登录后可查看运单、优惠券和发票。',
  },
});
