import type { Row } from '../../../platform/database/tables';

export type VehicleRow = Row<'vehicles'>;
