import { defineStrings } from '../../i18n/define-strings';

export const useTrackingStrings = defineStrings({
  link: { en: 'Tracking link', zh: '跟踪链接' },
  stopLink: { en: 'Tracking link for stop {{seq}}', zh: '卸货地 {{seq}} 的跟踪链接' },
  explanation: {
    en: 'Anyone with the link sees the truck’s position and temperature, the goods’ name, and this stop’s pieces, status and receipt. They see no price, phone number or other stop.',
    zh: '收货人无需登录即可查看货物名称，以及本站的件数、进度、车辆位置、温度和回单，看不到价格、电话和其他卸货地。',
  },
  create: { en: 'Create link', zh: '生成链接' },
  share: { en: 'Share link', zh: '分享链接' },
  copy: { en: 'Copy link', zh: '复制链接' },
  copied: { en: 'Copied', zh: '已复制' },
  expiry: { en: 'Valid until {{time}}', zh: '有效期至 {{time}}' },
  revoke: { en: 'Revoke link', zh: '停用链接' },
  revoked: { en: 'The tracking link was revoked.', zh: '跟踪链接已停用。' },
  revokeTitle: { en: 'Revoke this link?', zh: '确定停用该链接？' },
  revokeMessage: {
    en: 'It stops working at once, for everyone who has it.',
    zh: '停用后，所有收到该链接的人都将无法查看。',
  },

  title: { en: 'Delivery tracking', zh: '货物跟踪' },
  destination: { en: '{{number}} · To {{region}}', zh: '{{number}} · 送往{{region}}' },
  awaitingPickup: { en: 'Awaiting pickup', zh: '待提货' },
  arrived: { en: 'Arrived', zh: '已到达' },
  vehicle: { en: 'Vehicle {{plate}}', zh: '车牌 {{plate}}' },
  temperature: { en: 'Temperature', zh: '车厢温度' },
  temperaturePending: {
    en: 'Readings appear here once the goods are loaded.',
    zh: '装货后即可在此查看实时温度。',
  },
  receiptPending: {
    en: 'The signed receipt appears here once the driver uploads it.',
    zh: '司机上传签收回单后即可在此查看。',
  },
  cancelledHint: {
    en: 'This delivery will not take place. Ask the shipper for details.',
    zh: '本单不再配送，详情请联系发货人。',
  },
  invalid: { en: 'This link is no longer valid', zh: '链接已失效' },
  invalidHint: { en: 'Ask the shipper for a new one.', zh: '请联系发货人获取新链接。' },
});
