import {
  addMs,
  INCIDENT_MESSAGE_TYPES,
  MAX_SMS_INCIDENT_AGE,
  planIncidentSms,
  type IncidentSmsState,
  type Instant,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { isAnyOf } from '../../../platform/database/rows';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { selectRecipientAccountIds } from '../../notifications';
import { insertOutgoingSms, submitSms, type SmsPreparation } from './submit-sms';

/** The shipper can answer these on the order without reading their message. */
const IS_UNRESOLVED = sql<boolean>`case messages.type
  when 'no_show' then orders.match_notice = 'no_show'
  when 'weight_proposed' then orders.pending_change_kind = 'weight'
  else true
end`;

async function loadIncidentSmsState(context: Context, phone: string): Promise<IncidentSmsState> {
  const { db, clock } = context;
  const unreadMessages = await db
    .selectFrom('messages')
    .innerJoin('orders', 'orders.id', 'messages.orderId')
    .select(['orders.number as orderNumber', 'messages.createdAt'])
    .where('messages.accountId', 'in', selectRecipientAccountIds(context, phone))
    .where('messages.readAt', 'is', null)
    .where('messages.createdAt', '>', addMs(clock.now(), -MAX_SMS_INCIDENT_AGE))
    .where(isAnyOf('messages.type', INCIDENT_MESSAGE_TYPES))
    .where(IS_UNRESOLVED)
    .orderBy('messages.createdAt')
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
