import {
  addMs,
  INCIDENT_MESSAGE_TYPES,
  MAX_SMS_INCIDENT_AGE,
  planIncidentSms,
  type IncidentSmsState,
  type Instant,
  type StoredSms,
} from '@coldchain/domain';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { loadSmsRouting } from '../../notifications';
import { submitSms, type SmsPreparation } from './submit-sms';

/** The shipper can answer these on the order without reading their message. */
const IS_UNRESOLVED = sql<boolean>`case messages.type
  when 'no_show' then orders.match_notice = 'no_show'
  when 'weight_proposed' then orders.pending_change_kind = 'weight'
  else true
end`;

/** The booker gets an SMS until she has read the message, and any other number until anyone has. */
async function listUnreadIncidents(
  context: Context,
  phone: string,
): Promise<IncidentSmsState['unreadMessages']> {
  const { db, clock } = context;
  const { accountIds, findRoute } = await loadSmsRouting(context, phone);
  const incidents = await db
    .selectFrom('messages')
    .innerJoin('orders', 'orders.id', 'messages.orderId')
    .select(['orders.number as orderNumber', 'orders.accountId', 'bookedBy', 'messages.createdAt'])
    .select([
      sql<boolean>`bool_or(read_at is not null)`.as('isRead'),
      sql<boolean>`bool_or(read_at is not null and user_id = booked_by)`.as('isReadByBooker'),
    ])
    .where(isAnyOf('messages.accountId', accountIds))
    .where('messages.createdAt', '>', addMs(clock.now(), -MAX_SMS_INCIDENT_AGE))
    .where(isAnyOf('messages.type', INCIDENT_MESSAGE_TYPES))
    .where(IS_UNRESOLVED)
    .groupBy(['messages.id', 'messages.createdAt', 'orders.id'])
    .execute();

  const unreadIncidents = incidents.flatMap((incident) => {
    const route = findRoute(incident);
    if (!route || (route.isBooker ? incident.isReadByBooker : incident.isRead)) return [];
    return [{ ...incident, createdAt: addMs(incident.createdAt, route.delayMs) }];
  });
  return sortBy(unreadIncidents, 'createdAt');
}

async function prepareIncidentSms(
  transaction: Context,
  phone: string,
  sentSms: StoredSms[],
): Promise<SmsPreparation> {
  const unreadMessages = await listUnreadIncidents(transaction, phone);
  const plan = planIncidentSms({ unreadMessages, sentSms });
  if (!plan) return { nextRunAt: null };

  const { orderNumber, sendAt } = plan;
  const now = transaction.clock.now();
  if (sendAt > now) return { nextRunAt: sendAt };

  return {
    sms: { template: 'order_incident', params: { orderNumber } },
    alertIds: [],
    isOutOfBand: false,
    hasMoreToSend: unreadMessages.some(({ createdAt }) => createdAt >= now),
  };
}

/** Job handler: sends `phone` one SMS for all of its unread incidents, once any of them is due. */
export async function sendIncidentSms(
  context: LeasedJobContext,
  phone: string,
): Promise<Instant | null> {
  if (!context.smsSender.hasIncidentTemplate) return null;

  return submitSms(context, { phone, isIncident: true }, (transaction, sentSms) =>
    prepareIncidentSms(transaction, phone, sentSms),
  );
}
