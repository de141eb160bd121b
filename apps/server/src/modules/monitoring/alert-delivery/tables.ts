import type { Row } from '../../../platform/database/tables';

export type AlertSmsRow = Row<'alertSms'>;
