import type { Row } from '../../../platform/database/tables';

export type ChangeRow = Row<'orderChanges'>;
