import { ApiError, type CouponGrant, type CouponGrantResult } from '@coldchain/contract';
import { computeCouponExpiry } from '@coldchain/domain';
import map from 'lodash/map';
import partition from 'lodash/partition';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockAccountsById } from '../../identity';
import { sendMessages } from '../../notifications';

/** Throws `conflict` if `requestId` was used with other terms. */
async function saveGrant({ db }: Context, grant: CouponGrant): Promise<void> {
  const { requestId, valueFen, minOrderFen, validDays } = grant;
  const fields = { id: requestId, valueFen, minOrderFen, validDays };
  const message = `requestId ${requestId} was used with another valueFen, minOrderFen or validDays`;

  await db
    .insertInto('couponGrants')
    .values(fields)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .selectFrom('couponGrants')
    .select('id')
    .where((eb) => eb.and(fields))
    .executeTakeFirstOrThrow(() => new ApiError('conflict', message));
}

/** Skips the accounts that already have the coupon of `grant`. */
async function issueCoupons(
  transaction: Context,
  { requestId: grantId, valueFen, minOrderFen, validDays }: CouponGrant,
  accountIds: string[],
): Promise<void> {
  if (accountIds.length === 0) return;

  const { db, clock } = transaction;
  const coupon = { valueFen, minOrderFen, expiresAt: computeCouponExpiry(clock.now(), validDays) };
  const recipients = await db
    .insertInto('coupons')
    .values(accountIds.map((accountId) => ({ ...coupon, accountId, grantId, source: 'promo' })))
    .onConflict((conflict) => conflict.columns(['grantId', 'accountId']).doNothing())
    .returning('accountId')
    .execute();
  await sendMessages(
    transaction,
    recipients.map(({ accountId }) => ({ accountId, type: 'coupon_granted', details: { coupon } })),
  );
}

export function grantCoupons(context: Context, grant: CouponGrant): Promise<CouponGrantResult> {
  return runInTransaction(context, async (transaction) => {
    await saveGrant(transaction, grant);
    const accounts = await lockAccountsById(transaction, grant.accountIds);
    const [deletedAccounts, activeAccounts] = partition(accounts, 'deletedAt');

    await issueCoupons(transaction, grant, map(activeAccounts, 'id'));
    return { grantedCount: activeAccounts.length, deletedAccountIds: map(deletedAccounts, 'id') };
  });
}
