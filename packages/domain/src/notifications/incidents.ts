import { MINUTE } from '../common/time';
import type { TOPIC_BY_MESSAGE_TYPE } from './messages';

/** An incident is a message that cannot wait until the shipper next opens the app. */
export const INCIDENT_MESSAGE_TYPES: (keyof typeof TOPIC_BY_MESSAGE_TYPE)[] = [
  'no_show',
  'arrival_at_risk',
  'departure_wait',
  'released',
  'rematched',
  'cancelled',
  'closed',
  'address_declined',
  'address_lapsed',
  'weight_proposed',
  'delivery_exception',
];

/** An incident that is unread for this long is sent by SMS. */
export const INCIDENT_SMS_DELAY = 5 * MINUTE;
