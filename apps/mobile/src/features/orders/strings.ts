import { RECORD_TERMS } from '@coldchain/presentation';

import { defineStrings } from '../../i18n/define-strings';
import { AWAITING_TRANSFER } from '../../i18n/terms';

export const useOrderStrings = defineStrings({
  total: { en: 'Total', zh: '合计' },
  adjustment: { en: 'Adjustment', zh: '费用调整' },
  awaitingTransfer: AWAITING_TRANSFER,
  toPay: { en: 'To pay', zh: '待支付' },
  needsAction: { en: 'Needs you', zh: '待处理' },
  pickupNow: { en: 'Pickup now', zh: '立即提货' },
  pickupNowWindow: {
    en: 'As soon as a truck can come, from {{start}} to {{end}}',
    zh: '司机接单后尽快上门，{{start}} 至 {{end}}',
  },
  arrivalAtRisk: { en: 'May be late', zh: '可能延误' },
  noShow: { en: 'Pickup missed', zh: '超时未提货' },
  callDriver: { en: 'Call driver', zh: '联系司机' },
  pickup: { en: 'Pickup', zh: '装货地' },
  via: { en: '{{count}} stops · via {{cities}}', zh: '{{count}} 个卸货地 · 途经 {{cities}}' },
  listSeparator: { en: ', ', zh: '、' },
  vehicleLength: { en: '{{lengthM}} m', zh: '{{lengthM}} 米' },
  distance: { en: '{{km}} km', zh: '{{km}} 公里' },
  estimatedDistance: { en: '{{km}} km (estimated)', zh: '{{km}} 公里（预估）' },
  pieces: { en: '{{count}} pieces', zh: '{{count}} 件' },
  pieces_one: { en: '1 piece', zh: '1 件' },
  load: {
    en: '{{weight}} · {{volume}} m³ · {{count}} pieces',
    zh: '{{weight}} · {{volume}} 方 · {{count}} 件',
  },
  load_one: {
    en: '{{weight}} · {{volume}} m³ · 1 piece',
    zh: '{{weight}} · {{volume}} 方 · 1 件',
  },

  in_band: { en: 'In range', zh: '温度正常' },
  out_of_band: { en: 'Out of range', zh: '温度超标' },
  offline: { en: 'Sensor offline', zh: '探头离线' },
  partly_offline: { en: 'Not all sensors reporting', zh: '部分探头无数据' },
  suspect_probe: RECORD_TERMS.suspectProbe,
  waiting: { en: 'No readings yet', zh: '暂无温度数据' },
  unknown_band: { en: 'Update the app to check', zh: '请更新应用后核对' },
  disconnected: { en: 'No connection', zh: '连接已断开' },
});
