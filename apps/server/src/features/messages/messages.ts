import { randomUUID } from 'node:crypto';

import type { Message, MessageType } from '@coldchain/contract';
import { TOPIC_BY_MESSAGE_TYPE } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { publishShipperEvent } from '../../platform/events/publish';
import { getAlertSettings } from '../alert-delivery/alert-settings';

declare module '../../platform/database/tables' {
  interface Tables {
    messages: Message & { userId: string };
    messageCounters: { userId: string; lastSeq: number };
  }
}

/** The counter row stays locked until commit, so a shipper's messages commit in `seq` order. */
async function allocateSeq({ db }: Context, userId: string): Promise<number> {
  const { lastSeq } = await db
    .insertInto('messageCounters')
    .values({ userId, lastSeq: 1 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((eb) => ({ lastSeq: eb('messageCounters.lastSeq', '+', 1) })),
    )
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  return lastSeq;
}

/** Stores a message for the order's shipper, and pushes it when `transaction` commits. */
export async function sendMessage(
  transaction: Context,
  order: { id: string; userId: string; number: string },
  type: MessageType,
  details: Message['details'] = {},
): Promise<void> {
  const { db, clock } = transaction;
  const settings = await getAlertSettings(transaction, order.userId);
  const message: Message = {
    id: randomUUID(),
    seq: await allocateSeq(transaction, order.userId),
    type,
    orderId: order.id,
    orderNumber: order.number,
    createdAt: clock.now(),
    readAt: null,
    muted: !settings[`${TOPIC_BY_MESSAGE_TYPE[type]}Enabled`],
    details,
  };

  await db
    .insertInto('messages')
    .values({ ...message, userId: order.userId })
    .execute();
  await publishShipperEvent(db, order.userId, { type: 'message', message });
}
