import { defineStrings } from '../../i18n/define-strings';

export const useOrderListStrings = defineStrings({
  title: { en: 'Orders', zh: '运单' },
  filter: { en: 'Filter', zh: '筛选' },
  all: { en: 'All', zh: '全部' },
  active: { en: 'Active', zh: '进行中' },
  completed: { en: 'Completed', zh: '已完成' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
  empty: { en: 'No shipments yet', zh: '暂无运单' },
  book: { en: 'Book', zh: '去下单' },
  exception: { en: 'Temperature exception', zh: '温度异常记录' },
});
