import type { AlertSettings } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';

declare module '../../platform/database/tables' {
  interface Tables {
    alertSettings: AlertSettings & { userId: string };
    alertDeliveries: { phone: string; alertId: string; sentAt: Instant; expiresAt: Instant };
  }
}

export const ALERT_SETTINGS_COLUMNS = [
  'temperatureEnabled',
  'matchingEnabled',
  'unloadingEnabled',
  'invoicesEnabled',
  'smsEnabled',
  'secondContactPhone',
] as const;
