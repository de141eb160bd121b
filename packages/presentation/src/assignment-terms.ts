/** The wording for an order's vehicles and for a closed trip, shared by the app and the PDF report. */
import type { AssignmentEndReason, CloseOutcome, Language } from '@coldchain/domain';

type Term = Record<Language, string>;

const END_REASON_TERMS: Record<AssignmentEndReason, Term> = {
  unloaded: { en: 'Finished the trip', zh: '完成运输' },
  cancelled: { en: 'Order cancelled', zh: '运单取消' },
  released: { en: 'Given back by the carrier', zh: '承运方退单' },
  no_show: { en: 'Did not come for the pickup', zh: '未按时到场提货' },
  rematched: { en: 'Replaced by the platform', zh: '平台改派' },
  transferred: { en: 'Transferred to another truck', zh: '转交其他车辆' },
  closed: { en: 'Trip closed by the platform', zh: '平台结束运输' },
};
/** For a reason from a newer server. */
const UNKNOWN_END_REASON: Term = { en: 'Ended', zh: '已结束' };

export const CLOSE_OUTCOME_TERMS: Record<CloseOutcome, Term> = {
  delivered: {
    en: 'Unloading confirmed by the platform, not the carrier',
    zh: '承运方未上报卸货，已由平台确认',
  },
  lost: { en: 'Goods lost: the platform closed this trip', zh: '货物丢失，平台已结束运输' },
};

export function describeAssignmentEnd(
  reason: AssignmentEndReason,
  note: string | null,
  language: Language,
): string {
  const term = reason in END_REASON_TERMS ? END_REASON_TERMS[reason] : UNKNOWN_END_REASON;
  return note ? { en: `${term.en}: ${note}`, zh: `${term.zh}：${note}` }[language] : term[language];
}
