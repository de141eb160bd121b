/** The wording for steps that a carrier reported late, shared by the app and the PDF report. */
import {
  getRangeSeconds,
  type ExcludedReadings,
  type HandlingEvent,
  type HandlingKind,
  type Language,
} from '@coldchain/domain';

import { formatCelsius, formatNumber, type Formatter } from './formatter';
import { RECORD_TERMS } from './record-terms';

const STEP_NAMES: Record<HandlingKind, Record<Language, string>> = {
  pickup: { en: 'Pickup', zh: '装货' },
  departure: { en: 'Departure', zh: '发车' },
  arrival: { en: 'Arrival', zh: '到达' },
  unloading: { en: 'Unloading', zh: '卸货' },
  transfer: RECORD_TERMS.transfer,
};
/** For a kind from a newer server. */
const UNKNOWN_STEP_NAMES = { en: 'Step', zh: '操作' };

export function describeLateStep(
  { kind, stopSeq, occurredAt, recordedAt }: HandlingEvent,
  stopCount: number,
  { language, formatDateTime, formatDuration, formatStop }: Formatter,
): string {
  const name = (kind in STEP_NAMES ? STEP_NAMES[kind] : UNKNOWN_STEP_NAMES)[language];
  const stop = stopSeq !== null && stopCount > 1 ? `${formatStop(stopSeq, stopCount)} · ` : '';
  const delay = formatDuration(getRangeSeconds({ from: occurredAt, to: recordedAt }));
  const occurred = formatDateTime(occurredAt);
  const recorded = formatDateTime(recordedAt);

  return {
    en: `${stop}${name} at ${occurred} was reported ${delay} late, at ${recorded}.`,
    zh: `${stop}${name}时间 ${occurred}，于 ${recorded} 补报，晚 ${delay}。`,
  }[language];
}

export function describeExcludedReadings(
  { outOfBandCount, peakCelsius }: ExcludedReadings,
  language: Language,
): string {
  if (outOfBandCount === undefined || peakCelsius === undefined) {
    return {
      en: 'The truck was out of range between the unloading and its report. This is not counted. Check the unloading time against the signed receipt.',
      zh: '卸货至补报期间车厢温度超标，未计入统计。请对照签收回单核实卸货时间。',
    }[language];
  }

  const count = formatNumber(outOfBandCount);
  const peak = formatCelsius(peakCelsius);

  return {
    en: `Readings out of range between the unloading and its report: ${count}, peak ${peak}. They are not counted. Check the unloading time against the signed receipt.`,
    zh: `卸货至补报期间有 ${count} 条超标读数，峰值 ${peak}，未计入统计。请对照签收回单核实卸货时间。`,
  }[language];
}
