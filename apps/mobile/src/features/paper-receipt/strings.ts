import { defineStrings } from '../../i18n/define-strings';
import { UNKNOWN_STATUS } from '../../i18n/terms';

export const usePaperReceiptStrings = defineStrings({
  title: { en: 'Paper receipt', zh: '纸质回单' },
  awaiting: { en: 'Awaiting mailing', zh: '待寄出' },
  mailed: { en: 'Mailed', zh: '已寄出' },
  received: { en: 'Received', zh: '已收到' },
  unknownState: UNKNOWN_STATUS,
  awaitingHint: {
    en: 'The carrier mails it after unloading. Its tracking number then appears here.',
    zh: '承运方在卸货后寄出，届时可在此查看快递单号。',
  },
  mailedAt: { en: 'Mailed {{time}}', zh: '{{time}} 寄出' },
  receivedAt: { en: 'You confirmed its arrival {{time}}', zh: '{{time}} 确认收到' },

  address: { en: 'Mailing address', zh: '回单收件地址' },
  pickupAddress: { en: 'Mailing address (the pickup’s)', zh: '回单收件地址（同装货地）' },
  toPickup: { en: 'Mailed to the pickup address', zh: '寄往装货地' },
  toAddress: { en: 'Mailed to {{address}}', zh: '寄往{{address}}' },
  changeAddress: { en: 'Change mailing address', zh: '修改收件地址' },
  resetAddress: { en: 'Use the pickup address', zh: '改为寄往装货地' },
  confirmAddress: { en: 'Mail the paper receipt here?', zh: '将纸质回单寄往此地址？' },
  useAddress: { en: 'Use this address', zh: '确认修改' },
  addressChanged: { en: 'The mailing address is changed.', zh: '回单收件地址已修改。' },
  changeTooLate: {
    en: 'The mailing address can no longer be changed. Go back to see the order’s latest state.',
    zh: '收件地址已无法修改，请返回查看运单最新状态。',
  },

  confirm: { en: 'I have received it', zh: '我已收到回单' },
  confirmTitle: { en: 'Has the paper receipt arrived?', zh: '确认已收到纸质回单？' },
  confirmMessage: {
    en: 'The carrier is told that you have the paper receipt of order {{number}}. This cannot be undone.',
    zh: '将告知承运方您已收到运单 {{number}} 的纸质回单，确认后不可撤销。',
  },
  confirmLabel: { en: 'Confirm arrival', zh: '确认收到' },
  confirmed: { en: 'The paper receipt is marked as received.', zh: '已确认收到纸质回单。' },
  confirmTooEarly: { en: 'You can confirm this after unloading.', zh: '卸货完成后才能确认。' },
});
