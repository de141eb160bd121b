/** The display names of the domain's enum values, keyed by value. */
export const TERMS = {
  dedicated: { en: 'Dedicated vehicle', zh: '冷链专车' },
  consolidated: { en: 'Consolidated line', zh: '冷链班车' },
  market: { en: 'Market line', zh: '市场专线' },

  pending_match: { en: 'Finding a truck', zh: '待接单' },
  matched: { en: 'Matched', zh: '已接单' },
  picked_up: { en: 'Picked up', zh: '已装货' },
  in_transit: { en: 'In transit', zh: '运输中' },
  unloaded: { en: 'Unloaded', zh: '已卸货' },
  settled: { en: 'Settled', zh: '已结算' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
  lost: { en: 'Goods lost', zh: '货物丢失' },

  frozen: { en: 'Frozen', zh: '冷冻' },
  chilled: { en: 'Chilled', zh: '冷藏' },
  fresh: { en: 'Fresh', zh: '保鲜' },
  customRange: { en: 'Custom range', zh: '自定义温区' },
  unknownBand: { en: 'Other temperature range', zh: '其他温区' },

  produce: { en: 'Farm produce', zh: '果蔬农产' },
  frozen_food: { en: 'Quick-frozen food', zh: '速冻食品' },
  aquatic: { en: 'Aquatic products', zh: '水产海鲜' },
  meat_poultry: { en: 'Meat and poultry', zh: '畜禽肉类' },
  dairy: { en: 'Dairy', zh: '乳制品' },
  other: { en: 'Other', zh: '其他' },

  freight: { en: 'Freight', zh: '运费' },
  insurance: { en: 'Declared-value insurance', zh: '保价费' },
  receipt_return: { en: 'Paper receipt return', zh: '纸质回单返还' },
  warehouse_delivery: { en: 'Warehouse delivery', zh: '入仓服务' },
  coupon: { en: 'Coupon', zh: '优惠券' },
  raise: { en: 'Raised offer', zh: '加价' },
};
