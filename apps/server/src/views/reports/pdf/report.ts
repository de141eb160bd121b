import type { AlertRecord, Assignment, ExcursionHistory, MemberName } from '@coldchain/contract';
import {
  formatChinaTime,
  type Instant,
  type Language,
  type TemperatureRecord,
} from '@coldchain/domain';
import type { Formatter } from '@coldchain/presentation';

import type { OrderRow } from '../../../modules/booking';
import type { ReceiptWithImage } from '../../../modules/dispatch';
import type { Translate } from '../strings';

/** Plain data, because it is copied to the subprocess. */
export interface ReportData {
  order: OrderRow;
  assignments: Assignment[];
  record: TemperatureRecord;
  excursions: ExcursionHistory;
  alerts: AlertRecord[];
  memberNames: MemberName[];
  receipts: ReceiptWithImage[];
  generatedAt: Instant;
  language: Language;
}

/** The input of every section of the PDF. */
export interface Report extends ReportData {
  t: Translate;
  formatter: Formatter;
}

export const MISSING_VALUE = '—';

/** `2027-02-01 00:30`. */
export function formatMinute(instant: Instant | null): string {
  return instant ? formatChinaTime(instant).slice(0, 16) : MISSING_VALUE;
}
