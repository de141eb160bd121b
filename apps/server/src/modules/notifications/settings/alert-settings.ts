import type { AlertSettings } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../../platform/context';

const ALERT_SETTINGS_COLUMNS = [
  'temperatureEnabled',
  'matchingEnabled',
  'unloadingEnabled',
  'invoicesEnabled',
  'smsEnabled',
  'secondContactPhone',
] as const;

const DEFAULT_SETTINGS: AlertSettings = {
  temperatureEnabled: true,
  matchingEnabled: true,
  unloadingEnabled: true,
  invoicesEnabled: true,
  smsEnabled: true,
  secondContactPhone: null,
};

export async function getAlertSettings({ db }: Context, accountId: string): Promise<AlertSettings> {
  const settings = await db
    .selectFrom('alertSettings')
    .select(ALERT_SETTINGS_COLUMNS)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return settings ?? DEFAULT_SETTINGS;
}

export function updateAlertSettings(
  { db, accountId }: ShipperContext,
  changes: Partial<AlertSettings>,
): Promise<AlertSettings> {
  return db
    .insertInto('alertSettings')
    .values({ ...DEFAULT_SETTINGS, ...changes, accountId })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(changes))
    .returning(ALERT_SETTINGS_COLUMNS)
    .executeTakeFirstOrThrow();
}
