import { defineStrings } from '../../i18n/define-strings';

export const useDeviceStrings = defineStrings({
  title: { en: 'Signed-in devices', zh: '登录设备' },
  hint: {
    en: 'These devices are signed in with your phone number. Remove any that you have lost or do not know.',
    zh: '以下设备已用您的手机号登录。如有丢失或不认识的设备，请将其下线。',
  },
  unnamed: { en: 'Unnamed device', zh: '未命名设备' },
  current: { en: 'This device', zh: '本机' },
  signedIn: { en: 'Signed in {{time}}', zh: '登录时间 {{time}}' },
  lastActive: { en: 'Last active {{time}}', zh: '最近使用 {{time}}' },
  remove: { en: 'Remove', zh: '下线' },
  removeTitle: { en: 'Remove this device?', zh: '将该设备下线？' },
  removeMessage: {
    en: '{{name}}, signed in {{time}}, is signed out at once. It needs a new SMS code to sign in again.',
    zh: '{{name}}（{{time}} 登录）将立即退出登录，再次登录需要短信验证码。',
  },
});
