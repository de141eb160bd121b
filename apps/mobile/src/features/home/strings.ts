import { defineStrings } from '../../i18n/define-strings';

export const useHomeStrings = defineStrings({
  attention: { en: 'Needs you', zh: '待处理' },
  getPrice: { en: 'Get a price', zh: '查价下单' },
  active: { en: 'Active shipments', zh: '进行中的运单' },
  shownCount: { en: '{{shown}} of {{total}}', zh: '{{shown}} / {{total}} 单' },
  frequentRoutes: { en: 'Frequent routes', zh: '常发路线' },
  orderCount: { en: 'Booked {{count}} times', zh: '已发 {{count}} 次' },
  orderCount_one: { en: 'Booked once', zh: '已发 1 次' },
  coverage: { en: 'Coverage', zh: '服务范围' },
  coverageDetail: {
    en: 'Shared trucks pick up in {{pickupCount}} cities and deliver to {{deliveryCount}}',
    zh: '冷链班车 {{pickupCount}} 城提货，{{deliveryCount}} 城送达',
  },
});
