import { defineStrings } from '../../i18n/define-strings';

export const useOrderDetailStrings = defineStrings({
  title: { en: 'Order detail', zh: '运单详情' },
  number: { en: 'Order {{number}}', zh: '运单号 {{number}}' },
  latePickup: { en: 'Pickup is late', zh: '提货已超时' },
  latePickupDetail: {
    en: 'The window ended at {{time}}, and no pickup has been recorded.',
    zh: '提货时间已于 {{time}} 结束，尚无装货记录。',
  },

  temperature: { en: 'Temperature', zh: '车厢温度' },
  target: { en: 'Target: {{band}}', zh: '目标：{{band}}' },
  exception: { en: 'Temperature exception on this shipment', zh: '本单出现过温度异常' },
  viewTemperature: { en: 'View Temperature', zh: '查看温度' },

  driver: { en: 'Driver and vehicle', zh: '司机与车辆' },
  route: { en: 'Route', zh: '路线' },
  arrivedAt: { en: 'Arrived {{time}}', zh: '{{time}} 到达' },
  unloadedAt: { en: 'Unloaded {{time}}', zh: '{{time}} 卸货完成' },
  timeline: { en: 'Timeline', zh: '运单进度' },
  bookedBy: { en: 'Booked by {{name}}', zh: '下单人：{{name}}' },
  cancelledBy: { en: 'Cancelled by {{name}}', zh: '取消人：{{name}}' },
  price: { en: 'Price', zh: '费用明细' },

  shipment: { en: 'Shipment', zh: '运单信息' },
  reference: { en: 'Your reference', zh: '自定义单号' },
  service: { en: 'Service', zh: '服务' },
  goods: { en: 'Goods', zh: '货物' },
  load: { en: 'Load', zh: '货量' },
  window: { en: 'Pickup window', zh: '提货时间' },
  declaredValue: { en: 'Declared value', zh: '声明价值' },
  goodsName: { en: 'Goods name', zh: '货物名称' },
  driverNote: { en: 'Note for the driver', zh: '给司机的备注' },
  appointment: { en: 'Appointment', zh: '预约时间' },
  warehouse: { en: 'Warehouse', zh: '入仓信息' },

  cancel: { en: 'Cancel order', zh: '取消运单' },
  cancelTitle: { en: 'Cancel order {{number}}?', zh: '确定取消运单 {{number}}？' },
  cancelMessage: {
    en: '{{route}}. There is no charge, and any coupon goes back to your wallet.',
    zh: '{{route}}。取消不收费，已使用的优惠券将退回钱包。',
  },
  cancelDone: { en: 'You cancelled order {{number}}.', zh: '已取消运单 {{number}}。' },
  cancelTooLate: {
    en: 'Order {{number}} was not cancelled: the goods have already been picked up.',
    zh: '运单 {{number}} 未能取消：货物已装车。',
  },
  keepOrder: { en: 'Keep order', zh: '暂不取消' },
});
