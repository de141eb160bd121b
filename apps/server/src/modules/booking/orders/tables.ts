import type { Row } from '../../../platform/database/tables';

export type OrderRow = Row<'orders'>;
