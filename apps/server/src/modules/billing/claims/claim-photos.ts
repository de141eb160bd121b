import { ApiError, RECEIPT_CONTENT_TYPE, type PhotoSize } from '@coldchain/contract';
import { addMs, DAY } from '@coldchain/domain';

import { runFileTask } from '../../../file-tasks/run-file-task';
import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { FileReply } from '../../../platform/http/routes';
import { getOrderRow, lockOrder } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { getClaimTerms } from './claim-terms';

const THUMBNAIL_SIDE_PIXELS = 320;
/** Both bound the photos that no claim event lists. */
const UNATTACHED_PHOTO_LIFETIME = 7 * DAY;
const MAX_UNATTACHED_PHOTOS_PER_ORDER = 50;

async function assertBelowPhotoLimit(
  { db, accountId }: ShipperContext,
  orderId: string,
): Promise<void> {
  const { photoCount } = await db
    .selectFrom('claimPhotos')
    .select((eb) => eb.fn.countAll<number>().as('photoCount'))
    .where((eb) => eb.and({ accountId, orderId }))
    .where('expiresAt', 'is not', null)
    .executeTakeFirstOrThrow();
  if (photoCount >= MAX_UNATTACHED_PHOTOS_PER_ORDER) {
    throw new ApiError('limit_reached', `Order ${orderId} has ${photoCount} unattached photos`);
  }
}

export async function uploadClaimPhoto(
  context: ShipperContext,
  orderId: string,
  { body, contentType }: { body: Uint8Array; contentType: string },
): Promise<{ id: string }> {
  const { problem } = await getClaimTerms(context, await getOrderRow(context, orderId));
  if (problem && problem !== 'claim_open') {
    throw new ApiError('conflict', `Order ${orderId} cannot get a claim photo: ${problem}`);
  }

  const { image } = await runFileTask('normalizeImage', body, contentType);
  const { image: thumbnail } = await runFileTask(
    'normalizeImage',
    image,
    RECEIPT_CONTENT_TYPE,
    THUMBNAIL_SIDE_PIXELS,
  );

  return runInTransaction(context, async (transaction) => {
    const { db, clock, accountId } = transaction;
    await lockActiveAccount(transaction);
    await lockOrder(transaction, orderId);
    await assertBelowPhotoLimit(transaction, orderId);

    const expiresAt = addMs(clock.now(), UNATTACHED_PHOTO_LIFETIME);
    return db
      .insertInto('claimPhotos')
      .values({ accountId, orderId, expiresAt, image, thumbnail })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Keeps the photos from expiring. Throws `not_found` unless all belong to the order. */
export async function attachPhotos(
  { db }: Context,
  orderId: string,
  photoIds: string[],
): Promise<void> {
  const photos = await db
    .updateTable('claimPhotos')
    .set({ expiresAt: null })
    .where(isAnyOf('id', photoIds))
    .where('orderId', '=', orderId)
    .returning('id')
    .execute();
  if (photos.length < photoIds.length) {
    throw new ApiError('not_found', `${photoIds.length - photos.length} of photoIds not found`);
  }
}

export async function getClaimPhoto(
  { db }: Context,
  { claimId, photoId }: { claimId: string; photoId: string },
  size: PhotoSize = 'full',
): Promise<FileReply> {
  const { content } = await db
    .selectFrom('claimPhotos')
    .innerJoin('claims', 'claims.orderId', 'claimPhotos.orderId')
    .select((eb) => eb.ref(size === 'full' ? 'image' : 'thumbnail').as('content'))
    .where((eb) => eb.and({ 'claims.id': claimId, 'claimPhotos.id': photoId }))
    .where('expiresAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Claim ${claimId} has no photo ${photoId}`),
    );
  return { contentType: RECEIPT_CONTENT_TYPE, content };
}
