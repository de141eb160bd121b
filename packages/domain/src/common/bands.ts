/** Coldest first. */
export const TEMP_BANDS = ['frozen', 'chilled', 'fresh'] as const;
export type TempBand = (typeof TEMP_BANDS)[number];

export function isTempBand(value: string): boolean {
  return TEMP_BANDS.some((band) => band === value);
}

/** The capabilities that can hold a band: a truck that freezes can also chill. */
export function listCapableBands(band: TempBand): TempBand[] {
  return TEMP_BANDS.slice(0, TEMP_BANDS.indexOf(band) + 1);
}
