import {
  addMs,
  INCIDENT_MESSAGE_TYPES,
  MAX_SMS_INCIDENT_AGE,
  planIncidentSms,
  type IncidentSmsState,
  type Instant,
} from '@coldchain/domain';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { isAnyOf } from '../../../platform/database/rows';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { selectRecipientAccountIds } from '../../notifications';
import { insertOutgoingSms, submitSms, type SmsPreparation } from './submit-sms';

async function loadIncidentSmsState(context: Context, phone: string): Promise<IncidentSmsState> {
  const { db, clock } = context;
  const unreadMessages = await db
    .selectFrom('messages')
    .select(['orderNumber', 'createdAt'])
    .where('accountId', 'in', selectRecipientAccountIds(context, phone))
    .where('readAt', 'is', null)
    .where('createdAt', '>', addMs(clock.now(), -MAX_SMS_INCIDENT_AGE))
    .where(isAnyOf('type', INCIDENT_MESSAGE_TYPES))
    .orderBy('createdAt')
    .$narrowType<{ orderNumber: NotNull }>()
    .execute();
  const sentSms = await db
    .selectFrom('alertSms')
    .select(['sentAt', sql<boolean>`status = 'failed'`.as('hasFailed')])
    .where((eb) => eb.and({ phone, isIncident: true }))
    .execute();
  return { unreadMessages, sentSms };
}

async function prepareIncidentSms(transaction: Context, phone: string): Promise<SmsPreparation> {
  await lockUntilCommit(transaction.db, `incident sms ${phone}`);
  const plan = planIncidentSms(await loadIncidentSmsState(transaction, phone));
  if (!plan) return { nextRunAt: null };

  const { orderNumber, sendAt } = plan;
  if (sendAt > transaction.clock.now()) return { nextRunAt: sendAt };

  return {
    smsId: await insertOutgoingSms(transaction, { phone, isOutOfBand: false, isIncident: true }),
    sms: { template: 'order_incident', params: { orderNumber } },
  };
}

/** Job handler: sends `phone` one SMS for all of its unread incidents, once any of them is due. */
export async function sendIncidentSms(
  context: LeasedJobContext,
  phone: string,
): Promise<Instant | null> {
  if (!context.smsSender.hasIncidentTemplate) return null;

  return submitSms(context, phone, (transaction) => prepareIncidentSms(transaction, phone));
}
