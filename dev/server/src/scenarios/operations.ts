import { randomUUID } from 'node:crypto';

import type { ApiClient, CouponGrant } from '@coldchain/contract';

import { DEV_SETTINGS, type Stack } from '../stack';

export const SAMPLE_OPERATOR = {
  name: '示例运营方',
  phone: '400-000-0000',
  email: 'privacy@freight.example',
  address: '示例市示例路1号',
  icpFilingNumber: '京ICP备00000000号-1A',
};

export function createOperationsClient(stack: Stack): ApiClient {
  return stack.createClient(DEV_SETTINGS.operationsKey);
}

/** Keeps an operator that is already set. */
export async function seedOperator(stack: Stack): Promise<void> {
  const operations = createOperationsClient(stack);
  const { operator } = await operations.getConfig();
  if (!operator) await operations.setConfigOverride({ body: { operator: SAMPLE_OPERATOR } });
}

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
