/** The wording for a receipt's outcome, shared by the app and the PDFs. */
import { findDeliveryException, type Language, type ReceiptFindings } from '@coldchain/domain';

import { formatNumber } from './formatter';

export const OUTCOME_TERMS = {
  outcome: { en: 'Outcome', zh: '签收结果' },
  unstated: { en: 'Not stated', zh: '未注明' },
  intact: { en: 'Intact', zh: '货物完好' },
  noted: { en: 'Exception noted', zh: '回单注明异常' },
  short: { en: 'Goods missing', zh: '货物短少' },
  damaged: { en: 'Goods damaged', zh: '货物受损' },
  refused: { en: 'Goods refused', zh: '货物被拒收' },
  /** Also for an outcome from a newer server. */
  deliveryException: { en: 'Delivery exception', zh: '签收异常' },
};

/** `Goods missing · 40 pieces`. A receipt with exception notes is never described as intact. */
export function describeOutcome(findings: ReceiptFindings, language: Language): string {
  const { outcome, pieces } = findings;
  const key = findDeliveryException(findings) ?? outcome ?? 'unstated';
  const name = OUTCOME_TERMS[key in OUTCOME_TERMS ? key : 'deliveryException'][language];
  if (!pieces || key === 'noted') return name;

  const unit = { en: pieces === 1 ? 'piece' : 'pieces', zh: '件' }[language];
  return `${name} · ${formatNumber(pieces)} ${unit}`;
}

/** The outcome, followed by the notes if there are any. */
export function describeFindings(findings: ReceiptFindings, language: Language): string {
  const outcome = describeOutcome(findings, language);
  const colon = { en: ': ', zh: '：' }[language];
  return findings.notes === null ? outcome : `${outcome}${colon}${findings.notes}`;
}
