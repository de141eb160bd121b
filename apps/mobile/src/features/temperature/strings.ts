import { RECORD_TERMS } from '@coldchain/presentation';

import { defineStrings } from '../../i18n/define-strings';

export const useTemperatureStrings = defineStrings({
  ...RECORD_TERMS,
  title: { en: 'Temperature chart', zh: '温度曲线' },
  noReadings: { en: 'No readings yet', zh: '暂无温度数据' },
  noReadingsHint: {
    en: "Readings appear here as the truck's sensors report them.",
    zh: '车载探头上报数据后，将在这里显示。',
  },
  noReadingsInRange: { en: 'No valid readings in this period', zh: '该时段没有有效读数' },
  noValidReading: { en: 'No valid reading', zh: '无有效读数' },
  suspectPeriod: {
    en: '“{{sensor}}” jumped to {{celsius}} and did not change for {{duration}} from {{time}}. The real temperature is unknown.',
    zh: '探头 {{sensor}} 于 {{time}} 跳变至 {{celsius}}，此后 {{duration}}读数不变，实际温度无法确认。',
  },
  measuredAt: { en: 'Measured {{time}}', zh: '测于 {{time}}' },
  chartLabel: {
    en: 'Temperature over time. Readings out of range: {{count}}',
    zh: '温度曲线，超标读数 {{count}} 条',
  },
  touchHint: { en: 'Touch the chart to read a value', zh: '点按或滑动曲线查看读数' },

  timeRange: { en: 'Time range', zh: '时间范围' },
  wholeTrip: { en: 'Whole trip', zh: '全程' },
  lastHours: { en: '{{hours}} h', zh: '{{hours}}小时' },
  excursion: { en: 'Excursion', zh: '异常时段' },
  sensors: { en: 'Sensors', zh: '探头' },

  readingsOutOfRange: { en: 'Readings out of range', zh: '超标读数' },
  partOfTotal: { en: '{{part}} of {{total}}', zh: '{{part}} / {{total}} 条' },

  noExcursions: {
    en: 'None recorded. An excursion is more than 10 minutes out of range.',
    zh: '暂无记录。连续超标超过 10 分钟记为一次异常。',
  },
  excursionTitle: { en: 'Peak {{peak}} · {{duration}}', zh: '峰值 {{peak}} · {{duration}}' },
  acknowledged: { en: 'Acknowledged {{time}}', zh: '已于 {{time}} 确认' },
  acknowledgedBy: { en: 'Acknowledged {{time}} by {{name}}', zh: '{{name}} 已于 {{time}} 确认' },
  revised: { en: 'Revised {{time}}', zh: '已于 {{time}} 修订' },
  revisedHint: {
    en: 'Late readings split this excursion after it had alerted.',
    zh: '告警后补传的数据拆分了此次异常。',
  },
  revisedByUnloadingHint: {
    en: 'Readings after the unloading time that the carrier reported do not count.',
    zh: '承运方所报卸货时间之后的读数不计入。',
  },
  revisedByTransferHint: {
    en: 'The old truck’s readings after the transfer time that the carrier reported do not count.',
    zh: '承运方所报换车时间之后，原车辆的读数不计入。',
  },
  showAll: { en: 'Show all {{count}}', zh: '显示全部 {{count}} 条' },
  omitted: {
    en: 'Shorter excursions not listed: {{count}}',
    zh: '另有 {{count}} 次较短的异常未列出',
  },

  shareCsv: { en: 'Share CSV', zh: '导出温度记录' },
  shareReport: { en: 'Share PDF report', zh: '分享温度报告' },
});
