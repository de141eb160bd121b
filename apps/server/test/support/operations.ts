import { createOperationsClient } from '@coldchain/dev-server';

export const REASON = { reason: '资质待核实' };

export async function createNamedKey(stack, name = 'Support desk') {
  const key = await createOperationsClient(stack).createOperationsKey({
    body: { ...REASON, name },
  });
  return { ...key, api: stack.createClient(key.key) };
}

/** Follows `nextCursor` to the end, and returns the items of all pages. */
export async function listAllItems(listPage, query) {
  const { items, nextCursor: cursor } = await listPage({ query });
  return cursor === null
    ? items
    : [...items, ...(await listAllItems(listPage, { ...query, cursor }))];
}
