import type { Row } from '../../../platform/database/tables';

export type AssignmentRow = Row<'assignments'>;

/** The columns of `orders` that `canShareVehicle` reads. */
export const SHARING_COLUMNS = [
  'serviceType',
  'cityCodes',
  'windowStart',
  'windowEnd',
  'departure',
  'tempBand',
  'tempRange',
] as const;
