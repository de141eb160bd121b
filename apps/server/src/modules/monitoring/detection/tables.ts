import type { Row } from '../../../platform/database/tables';

export type RunRow = Row<'runs'>;
