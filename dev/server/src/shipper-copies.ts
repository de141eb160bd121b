import { copyRows } from './row-copies';
import type { Stack } from './stack';

/** Copies a user with her own account. `id` and `phone` are SQL expressions, as in `copyRows`. */
export async function copyShipper(
  stack: Stack,
  { userId, copyCount }: { userId: string; copyCount: number },
  { id, phone }: { id: string; phone: string },
): Promise<void> {
  const predicate = `id = '${userId}'`;
  await copyRows(stack, { table: 'users', predicate, copyCount }, { id, phone });
  await copyRows(stack, { table: 'accounts', predicate, copyCount }, { id });
  await copyRows(
    stack,
    { table: 'members', predicate: `account_id = '${userId}' and user_id = account_id`, copyCount },
    { account_id: id, user_id: id },
  );
}
