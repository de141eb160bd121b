/** The SQL form of the rules about one row of `readings`. */
import { BAND_LIMITS, MAX_PLAUSIBLE_CELSIUS, type TempBand } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

export const IS_VALID_READING = sql<boolean>`abs(celsius) <= ${sql.lit(MAX_PLAUSIBLE_CELSIUS)}`;

export function isReadingOutOfBand(band: TempBand): RawBuilder<boolean> {
  const { min, max } = BAND_LIMITS[band];
  return sql`(${IS_VALID_READING} and celsius not between ${min} and ${max})`;
}
