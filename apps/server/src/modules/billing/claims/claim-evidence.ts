import {
  ApiError,
  getReportFileName,
  MAX_EVIDENCE_ALERTS,
  type EvidenceSummary,
} from '@coldchain/contract';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/routes';
import type { OrderRow } from '../../booking';
import { getReceiptImage, listReceipts } from '../../dispatch';
import { getExcursionHistory, listOrderAlerts } from '../../monitoring';
import { getClaim, getClaimRow } from './read-claims';

export async function collectEvidence(context: Context, order: OrderRow): Promise<EvidenceSummary> {
  const { entries, currentCount } = await getExcursionHistory(context, order);
  const currentExcursions = entries.filter(({ revisedAt }) => revisedAt === null);
  const longestExcursion = maxBy(currentExcursions, 'seconds');
  const alerts = await listOrderAlerts(context, order.id);
  const sortedAlerts = sortBy(alerts, ({ acknowledgementNote }) => acknowledgementNote === null);

  return {
    excursionCount: currentCount,
    longestExcursion: longestExcursion ? pick(longestExcursion, 'seconds', 'peakCelsius') : null,
    alertCount: alerts.length,
    alerts: sortedAlerts.slice(0, MAX_EVIDENCE_ALERTS),
    receipts: await listReceipts(context, order.id),
  };
}

export async function getClaimReport(context: Context, claimId: string): Promise<FileReply> {
  const { number } = await getClaimRow(context, claimId);
  const { report } = await context.db
    .selectFrom('claimEvidence')
    .select('report')
    .where('claimId', '=', claimId)
    .executeTakeFirstOrThrow();
  if (!report) throw new ApiError('not_found', `The report of claim ${claimId} is erased`);

  const fileName = getReportFileName(number, 'pdf');
  return { contentType: 'application/pdf', content: report, fileName };
}

/** A receipt never changes, so the evidence needs no copy of its image. */
export async function getClaimReceiptImage(
  context: Context,
  { claimId, seq }: { claimId: string; seq: number },
): Promise<FileReply> {
  const { orderId, evidence } = await getClaim(context, claimId);
  if (!evidence.receipts.some(({ stopSeq }) => stopSeq === seq)) {
    throw new ApiError('not_found', `Claim ${claimId} has no receipt for stop ${seq}`);
  }
  return getReceiptImage(context, orderId, seq);
}
