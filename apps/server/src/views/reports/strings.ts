import type { Language } from '@coldchain/domain';
import { OUTCOME_TERMS, RECORD_TERMS, TERMS } from '@coldchain/presentation';

const STRINGS = {
  ...TERMS,
  ...RECORD_TERMS,
  ...OUTCOME_TERMS,

  csvTime: { en: 'Time (China Standard Time)', zh: '时间（北京时间）' },
  csvCelsius: { en: 'Temperature (°C)', zh: '温度（°C）' },
  csvStatus: { en: 'Status', zh: '状态' },
  inRange: { en: 'In range', zh: '温度正常' },
  probeFault: { en: 'Probe fault', zh: '探头故障' },

  appName: { en: 'Cold Chain Freight', zh: '冷链货运' },
  title: { en: 'Temperature Report', zh: '运输温度报告' },
  order: { en: 'Order {number}', zh: '运单号 {number}' },
  generatedAt: { en: 'Generated {time}', zh: '生成于 {time}' },
  timeZone: { en: 'All times are China Standard Time (UTC+8)', zh: '所有时间均为北京时间' },
  page: { en: 'Page {page} of {count}', zh: '第 {page} 页，共 {count} 页' },

  underWay: { en: 'Interim report: the trip is still under way', zh: '阶段性报告：运输尚未结束' },
  underWayDetail: {
    en: 'It covers the time from pickup to {time}.',
    zh: '本报告仅涵盖装货至 {time} 的记录。',
  },
  in_band: { en: 'In range throughout the monitored period', zh: '监测期间温度正常' },
  in_band_as_reported: {
    en: 'In range until the unloading time that the carrier reported late',
    zh: '截至承运方补报的卸货时间，温度正常',
  },
  out_of_band: { en: 'The temperature left the target range', zh: '温度曾超出目标温区' },
  incomplete: { en: 'The temperature record is incomplete', zh: '温度记录不完整' },
  no_readings: { en: 'No valid temperature readings', zh: '没有有效的温度记录' },
  counts: {
    en: 'Valid readings: {readingCount}. Out of range: {outOfBandCount}. Excursions: {excursionCount}. Gaps: {gapCount}. Probe faults: {faultCount}.',
    zh: '有效读数 {readingCount} 条，其中超标 {outOfBandCount} 条；温度异常 {excursionCount} 次；数据中断 {gapCount} 次；探头故障读数 {faultCount} 条。',
  },
  suspectSensors: {
    en: 'Suspect probe: {sensors}. Its repeated value does not show the real temperature.',
    zh: '探头疑似失灵：{sensors}。其重复读数不能反映实际温度。',
  },
  unknownTemperature: {
    en: 'Where data is missing, the temperature is unknown.',
    zh: '缺少数据的时段，温度无法确认。',
  },

  shipment: { en: 'Shipment', zh: '运单信息' },
  goods: { en: 'Goods', zh: '货物' },
  load: { en: 'Load', zh: '货量' },
  loadValue: {
    en: '{weight} · {volume} m³ · {pieces} pcs',
    zh: '{weight} · {volume} 方 · {pieces} 件',
  },
  bookedPieces: { en: 'Pieces booked', zh: '应收件数' },
  piecesValue: { en: '{pieces} pcs', zh: '{pieces} 件' },
  service: { en: 'Service', zh: '服务' },
  vehicle: { en: 'Vehicle', zh: '车辆' },
  vehicleLength: { en: '{lengthM} m', zh: '{lengthM} 米' },
  driver: { en: 'Driver', zh: '司机' },
  endReason: { en: 'How it ended', zh: '结束原因' },
  closureDetail: {
    en: 'Closed at {time}. Reason: {reason}',
    zh: '处理时间：{time}。原因：{reason}',
  },
  duration: { en: 'Duration', zh: '时长' },
  monitoredTime: { en: 'Monitored for', zh: '监测时长' },
  reference: { en: 'Reference', zh: '自定义单号' },
  bookedBy: { en: 'Booked by', zh: '下单人' },
  bookedAt: { en: 'Booked at', zh: '下单时间' },

  route: { en: 'Route and times', zh: '路线与时间' },
  location: { en: 'Location', zh: '地点' },
  pickup: { en: 'Pickup', zh: '装货地' },
  address: { en: 'Address', zh: '地址' },
  arrivedAt: { en: 'Arrived', zh: '到达时间' },
  handledAt: { en: 'Loaded / unloaded', zh: '装卸完成时间' },

  chart: { en: 'Temperature chart', zh: '温度曲线' },
  readings: { en: 'Readings', zh: '读数条数' },
  period: { en: 'From / to', zh: '起止时间' },
  from: { en: 'From', zh: '开始' },
  to: { en: 'To', zh: '结束' },
  peak: { en: 'Peak', zh: '峰值' },
  remarks: { en: 'Acknowledgement and remarks', zh: '确认情况与备注' },
  acknowledged: { en: 'Acknowledged {time}', zh: '已于 {time} 确认' },
  acknowledgedBy: { en: 'By {name}', zh: '确认人：{name}' },
  revised: {
    en: 'Revised {time}: late readings split this excursion after it had alerted',
    zh: '已于 {time} 修订：告警后补传的数据拆分了此次异常',
  },
  revisedByUnloading: {
    en: 'Revised {time}: readings after the reported unloading time do not count',
    zh: '已于 {time} 修订：承运方所报卸货时间之后的读数不计入',
  },
  revisedByTransfer: {
    en: 'Revised {time}: readings of the old truck after the reported transfer time do not count',
    zh: '已于 {time} 修订：承运方所报换车时间之后，原车辆的读数不计入',
  },
  otherAlerts: { en: 'Other alerts', zh: '其他温度告警' },
  alertKind: { en: 'Alert', zh: '告警类型' },
  reading: { en: 'Reading', zh: '读数' },
  worsening: { en: 'Getting worse', zh: '温度恶化' },
  offline_out_of_band: { en: 'Offline while out of range', zh: '超标时离线' },
  silence: { en: 'No reading for an hour', zh: '一小时无读数' },
  suspect_probe: RECORD_TERMS.suspectProbe,
  gaps: { en: 'Gaps in the record', zh: '数据中断' },
  allSensors: { en: 'All sensors', zh: '全部探头' },
  reportedValue: { en: 'Reported value', zh: '上报值' },
  noneRecorded: { en: 'None recorded.', zh: '无记录。' },
  omitted: {
    en: 'Entries not listed: {count}. The CSV export holds every reading.',
    zh: '另有 {count} 条记录未列出，全部读数见 CSV 文件。',
  },

  receipts: { en: 'Signed receipts', zh: '电子回单' },
  receiptTitle: { en: 'E-Receipt', zh: '电子回单' },
  receiptDetails: { en: 'Details', zh: '签收信息' },
  receiptPhoto: { en: 'Signed receipt', zh: '签收回单图片' },
  signer: { en: 'Signed by', zh: '签收人' },
  signedAt: { en: 'Signed at', zh: '签收时间' },
  receiptNotes: { en: 'Exception notes', zh: '异常备注' },
  noReceipt: { en: 'No signed receipt has been received.', zh: '尚未收到签收回单。' },

  definitions: { en: 'How to read this report', zh: '报告说明' },
  transferDefinition: {
    en: "A sensor that stopped or started within 30 minutes of a transfer counts as that truck's own, and has no gap while the goods were on another truck. Time in which no sensor measured is always a gap.",
    zh: '在换车前后 30 分钟内停止或开始上报的探头视为该车的车载探头，货物不在该车期间不计数据中断。所有探头均无读数的时段仍记为数据中断。',
  },
  definitionsText: {
    en: "Readings come from the carrier's sensors and count from pickup to the last unloading. The edges of the target range are inside it. Time out of range runs from the first to the last of a sensor's consecutive out-of-range readings, and is an excursion when it exceeds 10 minutes. A gap is more than 15 minutes without a valid reading. A value outside −70 to 70°C is a probe fault, and is left out of the chart and the statistics. A probe is suspect when it jumps by 2°C or more to a value inside the target range and repeats it exactly for two hours. The chart keeps the highest and lowest reading of each interval; the statistics use every valid reading.",
    zh: '读数来自承运方的探头，统计范围为装货至最后一次卸货，目标温区含边界值。超标时长按同一探头连续超标读数的首条至末条计算，超过 10 分钟记为一次温度异常。超过 15 分钟没有有效读数记为数据中断。−70 至 70°C 以外的数值视为探头故障，不计入曲线和统计。读数跳变 2°C 及以上至温区内某一数值，且连续两小时完全不变，视为探头疑似失灵。曲线保留每个时段的最高和最低读数，统计使用全部有效读数。',
  },
};

export type Translate = (
  key: keyof typeof STRINGS,
  values?: Record<string, string | number>,
) => string;

/** The returned function replaces each `{name}` in a string with `values[name]`. */
export function createTranslator(language: Language): Translate {
  return (key, values = {}) =>
    STRINGS[key][language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}
