import { randomUUID } from 'node:crypto';

import { MAX_MESSAGES_PER_REQUEST, type Message, type MessageType } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../platform/context';
import { publishShipperEvent } from '../../platform/events/publish';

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
  const message: Message = {
    id: randomUUID(),
    seq: await allocateSeq(transaction, order.userId),
    type,
    orderId: order.id,
    orderNumber: order.number,
    createdAt: clock.now(),
    details,
  };

  await db
    .insertInto('messages')
    .values({ ...message, userId: order.userId })
    .execute();
  await publishShipperEvent(db, order.userId, { type: 'message', message });
}

export function listMessagesAfter(
  { db, userId }: ShipperContext,
  afterSeq: number,
): Promise<Message[]> {
  return db
    .selectFrom('messages')
    .select(['id', 'seq', 'type', 'orderId', 'orderNumber', 'createdAt', 'details'])
    .where('userId', '=', userId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(MAX_MESSAGES_PER_REQUEST)
    .execute();
}
