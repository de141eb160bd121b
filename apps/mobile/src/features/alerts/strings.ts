import { defineStrings } from '../../i18n/define-strings';

export const useAlertStrings = defineStrings({
  excursion: {
    en: 'Sensor “{{sensor}}” left the safe range at {{time}} and reached {{celsius}}.',
    zh: '探头 {{sensor}} 于 {{time}} 超出温区，达到 {{celsius}}。',
  },
  unknownKind: {
    en: 'This shipment has an alert. Check it now.',
    zh: '该运单有告警，请立即查看。',
  },
  worsening: {
    en: 'Getting worse: sensor “{{sensor}}” reached {{celsius}} by {{time}}.',
    zh: '温度继续恶化：截至 {{time}}，探头 {{sensor}} 已达 {{celsius}}。',
  },
  offline_out_of_band: {
    en: 'Sensor “{{sensor}}” stopped reporting at {{time}} while at {{celsius}}, outside the safe range.',
    zh: '探头 {{sensor}} 于 {{time}} 离线，最后读数 {{celsius}}，已超出温区。',
  },
  silence: {
    en: 'No sensor reported for an hour after {{time}}.',
    zh: '自 {{time}} 起，所有探头连续一小时无数据。',
  },
  sensorSilence: {
    en: 'Sensor “{{sensor}}” gave no valid reading for an hour after {{time}}.',
    zh: '自 {{time}} 起，探头 {{sensor}} 连续一小时无有效读数。',
  },
  suspect_probe: {
    en: 'Sensor “{{sensor}}” may have failed: it jumped to {{celsius}} at {{time}} and did not change for two hours.',
    zh: '探头 {{sensor}} 疑似失灵：{{time}} 跳变至 {{celsius}} 后，连续两小时读数不变。',
  },
  late: {
    en: '{{description}} Found from readings that arrived late.',
    zh: '{{description}}此告警来自延迟上传的数据。',
  },
  revised: {
    en: 'Revised: the carrier later reported that the goods were already unloaded at {{time}}.',
    zh: '已修订：承运方事后补报，货物已于 {{time}} 卸货。',
  },

  loadFailed: { en: 'Could not load the alerts', zh: '告警加载失败' },
  openCount: { en: '{{count}} alerts need you', zh: '{{count}} 条温度告警待确认' },
  openCount_one: { en: '1 alert needs you', zh: '1 条温度告警待确认' },
  acknowledgedCount: { en: '{{count}} alerts acknowledged', zh: '{{count}} 条温度告警已确认' },
  acknowledgedCount_one: { en: '1 alert acknowledged', zh: '1 条温度告警已确认' },
  acknowledgedAt: { en: 'Acknowledged {{time}}', zh: '{{time}} 已确认' },
  acknowledgedBy: { en: 'Acknowledged {{time}} by {{name}}', zh: '{{name}} 已于 {{time}} 确认' },
  showAll: { en: 'Show all {{count}}', zh: '查看全部 {{count}} 条' },
  showFewer: { en: 'Show fewer', zh: '收起' },

  acknowledge: { en: 'Acknowledge', zh: '我已知晓' },
  acknowledgeTitle: { en: 'Acknowledge {{count}} alerts', zh: '确认 {{count}} 条温度告警' },
  acknowledgeTitle_one: { en: 'Acknowledge alert', zh: '确认温度告警' },
  acknowledgeDetail: {
    en: 'This stops any reminder that has not gone out yet. The time and your note stay in the temperature record and cannot be changed.',
    zh: '确认后，尚未发出的告警提醒将不再发出。确认时间和处理说明会写入温度记录，不可修改。',
  },
  note: { en: 'Action taken (optional)', zh: '处理说明（选填）' },
  notePlaceholder: { en: 'For example: called the driver', zh: '例如：已联系司机重启冷机' },
  noteInvalid: {
    en: 'Use up to {{max}} characters of plain text',
    zh: '请输入不超过 {{max}} 个字符的文字',
  },
});
