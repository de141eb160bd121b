import { defineStrings } from '../../i18n/define-strings';

export const useHelpStrings = defineStrings({
  title: { en: 'Help and support', zh: '帮助与客服' },
  getHelp: { en: 'Get help', zh: '联系客服' },
  support: { en: 'Customer service', zh: '平台客服' },
  email: { en: 'Email', zh: '邮箱' },
  call: { en: 'Call customer service', zh: '拨打客服电话' },
  orderNumber: { en: 'Quote this order number', zh: '咨询时请提供运单号' },
  noOperator: { en: 'No customer service number yet', zh: '暂无客服电话' },
  noOperatorDetail: {
    en: 'The operator has not published one. You can still call the driver or file a claim from the order.',
    zh: '运营方尚未公布联系方式。您仍可在运单详情页联系司机或申请理赔。',
  },
});
