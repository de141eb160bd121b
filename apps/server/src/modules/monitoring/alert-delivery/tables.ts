import type { AlertSettings } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import type { Generated, Selectable } from 'kysely';

interface AlertSmsTable {
  id: Generated<number>;
  phone: string;
  isOutOfBand: boolean;
  /** `sending` until the provider is known to have the SMS, then `accepted` until its receipt. */
  status: 'sending' | 'accepted' | 'delivered' | 'failed';
  providerRef: string | null;
  sentAt: Instant;
  expiresAt: Instant;
}

export type AlertSmsRow = Selectable<AlertSmsTable>;

declare module '../../../platform/database/tables' {
  interface Tables {
    alertSettings: AlertSettings & { userId: string };
    alertSms: AlertSmsTable;
    alertDeliveries: { smsId: number; alertId: string };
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
