import type { AlertSettings, AlertSettingsChanges } from '@coldchain/contract';

import type { ShipperContext } from '../../../platform/context';
import { getSecondContactPhone } from './second-contact';

/** A member has no row until her first change. */
const DEFAULT_TOGGLES = {
  temperatureEnabled: true,
  matchingEnabled: true,
  unloadingEnabled: true,
  invoicesEnabled: true,
  smsEnabled: true,
};

export const TOGGLE_NAMES = Object.keys(DEFAULT_TOGGLES) as (keyof typeof DEFAULT_TOGGLES)[];

/** The toggles are the member's, and the second contact is the account's. */
export async function getAlertSettings(context: ShipperContext): Promise<AlertSettings> {
  const { db, accountId, userId } = context;
  const toggles = await db
    .selectFrom('alertSettings')
    .select(TOGGLE_NAMES)
    .where((eb) => eb.and({ accountId, userId }))
    .executeTakeFirst();
  const secondContactPhone = await getSecondContactPhone(context, accountId);
  const hasVoiceCalls = context.voiceCaller !== undefined;
  return { ...DEFAULT_TOGGLES, ...toggles, secondContactPhone, hasVoiceCalls };
}

export async function saveToggles(
  { db, accountId, userId }: ShipperContext,
  changes: AlertSettingsChanges,
): Promise<void> {
  await db
    .insertInto('alertSettings')
    .values({ ...DEFAULT_TOGGLES, ...changes, accountId, userId })
    .onConflict((conflict) => conflict.columns(['accountId', 'userId']).doUpdateSet(changes))
    .execute();
}
