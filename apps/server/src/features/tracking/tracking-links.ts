import { randomUUID } from 'node:crypto';

import type { TrackingLink } from '@coldchain/contract';
import { addMs, DAY, type Instant } from '@coldchain/domain';

import { runInTransaction, type Context, type ShipperContext } from '../../platform/context';
import { hashToken, hashWithSecret } from '../../platform/credentials';
import { getOrderRow, getStop, lockOrder } from '../orders/read-order';

/** Counted from the end of the pickup window, or from now if that is later. */
const LINK_LIFETIME = 14 * DAY;

interface LinkRow {
  id: string;
  userId: string;
  orderId: string;
  stopSeq: number;
  tokenHash: string;
  expiresAt: Instant;
}

declare module '../../platform/database/tables' {
  interface Tables {
    trackingLinks: LinkRow;
  }
}

/** Deriving the token lets the shipper see it again, although the database holds only its hash. */
function deriveToken(context: Context, linkId: string): string {
  return hashWithSecret(context, `tracking-link ${linkId}`);
}

function toTrackingLink(context: Context, { id, stopSeq, expiresAt }: LinkRow): TrackingLink {
  return { stopSeq, expiresAt, token: deriveToken(context, id) };
}

/** A link also becomes invalid when the server secret changes. */
export function isLinkValid(context: Context, { id, tokenHash, expiresAt }: LinkRow): boolean {
  return expiresAt > context.clock.now() && tokenHash === hashToken(deriveToken(context, id));
}

export async function listTrackingLinks(
  context: ShipperContext,
  orderId: string,
): Promise<TrackingLink[]> {
  const { userId } = await getOrderRow(context, orderId);
  const rows = await context.db
    .selectFrom('trackingLinks')
    .selectAll()
    .where((eb) => eb.and({ userId, orderId }))
    .execute();

  return rows.filter((row) => isLinkValid(context, row)).map((row) => toTrackingLink(context, row));
}

export async function revokeTrackingLink(
  context: ShipperContext,
  orderId: string,
  stopSeq: number,
): Promise<void> {
  const { userId } = await getOrderRow(context, orderId);
  await context.db
    .deleteFrom('trackingLinks')
    .where((eb) => eb.and({ userId, orderId, stopSeq }))
    .execute();
}

export function createTrackingLink(
  context: ShipperContext,
  orderId: string,
  seq: number,
): Promise<TrackingLink> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const stopSeq = getStop(order, seq).seq;

    const validLink = (await listTrackingLinks(transaction, orderId)).find(
      (link) => link.stopSeq === stopSeq,
    );
    if (validLink) return validLink;

    const id = randomUUID();
    const now = transaction.clock.now();
    const row: LinkRow = {
      id,
      userId: order.userId,
      orderId,
      stopSeq,
      tokenHash: hashToken(deriveToken(transaction, id)),
      expiresAt: addMs(order.windowEnd > now ? order.windowEnd : now, LINK_LIFETIME),
    };

    await revokeTrackingLink(transaction, orderId, stopSeq);
    await transaction.db.insertInto('trackingLinks').values(row).execute();
    return toTrackingLink(transaction, row);
  });
}
