import { defineStrings } from '../../i18n/define-strings';

export const useReceiptStrings = defineStrings({
  title: { en: 'E-Receipt', zh: '电子回单' },
  view: { en: 'View E-Receipt', zh: '查看电子回单' },
  check: { en: 'Check receipt', zh: '核对回单' },
  signedCount: {
    en: 'Signed at {{signed}} of {{count}} stops',
    zh: '已签收 {{signed}}/{{count}} 个卸货地',
  },
  signed: { en: 'Signed on delivery', zh: '收货人已签收' },
  image: { en: 'Signed receipt', zh: '签收回单图片' },
  enlarge: { en: 'Tap to enlarge', zh: '点击放大' },
  signer: { en: 'Signed by', zh: '签收人' },
  signedAt: { en: 'Signed at', zh: '签收时间' },
  notes: { en: 'Exception notes', zh: '异常备注' },
  noNotes: { en: 'None', zh: '无' },
  share: { en: 'Share', zh: '分享回单' },
  empty: { en: 'No receipts yet', zh: '暂无回单' },
  emptyHint: {
    en: 'A receipt appears here as soon as its stop is signed for.',
    zh: '每个卸货地签收后，回单会立即显示在这里。',
  },
});
