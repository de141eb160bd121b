import { defineStrings } from '../../i18n/define-strings';

export const useCoverageStrings = defineStrings({
  title: { en: 'Coverage', zh: '服务范围' },
  search: { en: 'Search cities', zh: '搜索城市' },
  searchHint: { en: 'Chinese, pinyin or English', zh: '输入城市名、拼音或英文' },
  pickupCities: { en: 'Pickup cities', zh: '提货城市' },
  deliveryCities: { en: 'Delivery cities', zh: '送达城市' },
  dedicatedEverywhere: {
    en: 'A dedicated vehicle serves every mainland city.',
    zh: '冷链专车可到内地所有城市。',
  },
  pickup: { en: 'Pickup', zh: '可提货' },
  delivery: { en: 'Delivery', zh: '可送达' },
  pickupNotOffered: { en: 'No pickup', zh: '不可提货' },
  deliveryNotOffered: { en: 'No delivery', zh: '不可送达' },
  dedicatedServes: {
    en: 'A dedicated vehicle serves {{region}}.',
    zh: '冷链专车可在{{region}}提货和送达。',
  },
  bookDedicated: { en: 'Book a dedicated vehicle', zh: '预订冷链专车' },
  nextDepartures: { en: 'Next departures', zh: '近期班次' },
  from: { en: 'From', zh: '出发城市' },
  to: { en: 'To (search for other cities)', zh: '到达城市（其他城市请搜索）' },
  noDepartures: { en: 'No line runs {{route}}.', zh: '{{route}} 暂无班次。' },
  dataCredit: {
    en: 'Place data: GeoNames (CC BY 4.0) and the Countries States Cities Database (ODbL 1.0).',
    zh: '地名数据来源：GeoNames（CC BY 4.0）、Countries States Cities Database（ODbL 1.0）。',
  },
  noResults: { en: 'No city found', zh: '未找到该城市' },
  noResultsDetail: {
    en: 'Check the spelling, or search for its province.',
    zh: '请检查输入，或按省份搜索。',
  },
});
