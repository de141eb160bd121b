import { defineStrings } from '../../i18n/define-strings';

export const useOrderListStrings = defineStrings({
  title: { en: 'Orders', zh: '运单' },
  filter: { en: 'Filter', zh: '筛选' },
  all: { en: 'All', zh: '全部' },
  active: { en: 'Active', zh: '进行中' },
  completed: { en: 'Completed', zh: '已完成' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
  alerts: { en: 'Alerts', zh: '温度告警' },
  noShow: { en: 'Pickup missed', zh: '超时未提货' },
  weightChanges: { en: 'Weight to confirm', zh: '重量待确认' },
  unmatched: { en: 'Unmatched', zh: '无人接单' },
  deliveryExceptions: { en: 'Delivery exceptions', zh: '签收异常' },
  claims: { en: 'Claims in progress', zh: '理赔中' },
  unpaid: { en: 'To pay', zh: '待支付' },
  showAll: { en: 'Show all orders', zh: '查看全部运单' },
  search: { en: 'Search orders', zh: '搜索运单' },
  searchHint: { en: 'Number, place, goods…', zh: '单号、地点、货物、车牌等' },
  pickupDate: { en: 'Pickup date', zh: '提货日期' },
  pickupDates: { en: 'Pickup {{dates}}', zh: '提货 {{dates}}' },
  compact: { en: 'Compact list', zh: '紧凑列表' },
  removeFilter: { en: 'Remove filter', zh: '清除筛选' },
  partial: {
    en: 'Only orders saved on this device are listed.',
    zh: '仅列出本机已保存的运单，可能不全。',
  },
  exception: { en: 'Temperature exception', zh: '温度异常记录' },
});
