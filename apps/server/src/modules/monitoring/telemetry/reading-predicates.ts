/** The SQL form of the rules about one row of `readings`. */
import { MAX_PLAUSIBLE_CELSIUS, type TempLimits } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

export const IS_VALID_READING = sql<boolean>`abs(celsius) <= ${sql.lit(MAX_PLAUSIBLE_CELSIUS)}`;

export function isReadingOutOfBand({ min, max }: TempLimits): RawBuilder<boolean> {
  return sql`(${IS_VALID_READING} and celsius not between ${min} and ${max})`;
}
