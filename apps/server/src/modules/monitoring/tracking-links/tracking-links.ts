import { randomUUID } from 'node:crypto';

import type { TrackingLink } from '@coldchain/contract';
import { addMs, DAY } from '@coldchain/domain';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { hashToken, hashWithKey } from '../../../platform/credentials';
import { getOrderRow, getStop, lockOrder } from '../../booking';
import type { Row } from '../../../platform/database/tables';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import type { Task } from '../../../platform/jobs/task';

/** Counted from the end of the pickup window, or from now if that is later. */
const LINK_LIFETIME = 14 * DAY;

type LinkRow = Row<'trackingLinks'>;

/** Deriving the token lets the shipper see it again, although the database holds only its hash. */
function deriveToken(hashKey: string, linkId: string): string {
  return hashWithKey(hashKey, `tracking-link ${linkId}`);
}

/** Undefined if the link's hash key could not be decrypted. */
function findToken({ hashKeys }: Context, { id, tokenHash }: LinkRow): string | undefined {
  return hashKeys.all
    .map((hashKey) => deriveToken(hashKey, id))
    .find((token) => hashToken(token) === tokenHash);
}

export async function listTrackingLinks(
  context: ShipperContext,
  orderId: string,
): Promise<TrackingLink[]> {
  const { accountId } = await getOrderRow(context, orderId);
  const rows = await context.db
    .selectFrom('trackingLinks')
    .selectAll()
    .where((eb) => eb.and({ accountId, orderId }))
    .where('expiresAt', '>', context.clock.now())
    .execute();

  return rows.flatMap((row) => {
    const token = findToken(context, row);
    return token ? [{ stopSeq: row.stopSeq, expiresAt: row.expiresAt, token }] : [];
  });
}

export async function revokeTrackingLink(
  context: Context,
  orderId: string,
  stopSeq: number,
): Promise<void> {
  const { accountId } = await getOrderRow(context, orderId);
  await context.db
    .deleteFrom('trackingLinks')
    .where((eb) => eb.and({ accountId, orderId, stopSeq }))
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
    const token = deriveToken(transaction.hashKeys.current, id);
    const now = transaction.clock.now();
    const row: LinkRow = {
      id,
      accountId: order.accountId,
      orderId,
      stopSeq,
      tokenHash: hashToken(token),
      expiresAt: addMs(order.windowEnd > now ? order.windowEnd : now, LINK_LIFETIME),
    };

    await revokeTrackingLink(transaction, orderId, stopSeq);
    await transaction.db.insertInto('trackingLinks').values(row).execute();
    return { stopSeq, expiresAt: row.expiresAt, token };
  });
}

export function createLinkExpiryTask(): Task {
  return defineExpiryTask('trackingLinks');
}
