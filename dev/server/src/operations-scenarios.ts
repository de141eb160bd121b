import { randomUUID } from 'node:crypto';

import type { CouponGrant } from '@coldchain/contract';

/** Defaults to ¥50 off any order, for 30 days. */
export function buildCouponGrant(
  accountIds: string[],
  overrides: Partial<CouponGrant> = {},
): CouponGrant {
  return {
    requestId: randomUUID(),
    accountIds,
    valueFen: 5000,
    minOrderFen: 0,
    validDays: 30,
    reason: 'Goodwill',
    ...overrides,
  };
}
