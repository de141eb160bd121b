import type { ProfileChanges, User } from '@coldchain/contract';

import type { ShipperContext } from '../../platform/context';
import { USER_COLUMNS } from './tables';

export function getProfile({ db, userId }: ShipperContext): Promise<User> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function updateProfile(
  { db, userId }: ShipperContext,
  changes: ProfileChanges,
): Promise<User> {
  return db
    .updateTable('users')
    .set(changes.language ? { isLanguageChosen: true, ...changes } : changes)
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}
