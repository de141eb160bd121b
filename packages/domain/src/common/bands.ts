/** Coldest first. */
export const TEMP_BANDS = ['frozen', 'chilled', 'fresh'] as const;
export type TempBand = (typeof TEMP_BANDS)[number];

/** Edges are inside the band. */
export const BAND_LIMITS: Record<TempBand, { min: number; max: number }> = {
  frozen: { min: -Infinity, max: -18 },
  chilled: { min: 0, max: 4 },
  fresh: { min: 5, max: 10 },
};

export function isTempBand(value: string): boolean {
  return TEMP_BANDS.some((band) => band === value);
}

/** A band from a newer server has no limits here, so no reading counts as outside it. */
export function getBandLimits(band: TempBand): { min: number; max: number } {
  return isTempBand(band) ? BAND_LIMITS[band] : { min: -Infinity, max: Infinity };
}

/** Failed probes report values such as 85, −127 or 3276.7, which no load can have. */
export const MAX_PLAUSIBLE_CELSIUS = 70;

export function isProbeFault(celsius: number): boolean {
  return Math.abs(celsius) > MAX_PLAUSIBLE_CELSIUS;
}

/** Degrees outside the band, on either side. Inside, it is minus the margin to the nearer edge. */
export function computeDeviation(celsius: number, band: TempBand): number {
  const { min, max } = getBandLimits(band);
  return Math.max(celsius - max, min - celsius);
}

export function isOutOfBand(celsius: number, band: TempBand): boolean {
  return !isProbeFault(celsius) && computeDeviation(celsius, band) > 0;
}

/** Whether two out-of-band temperatures are both too warm or both too cold. */
export function isSameSide(firstCelsius: number, secondCelsius: number, band: TempBand): boolean {
  const isTooWarm = (celsius: number): boolean => celsius > BAND_LIMITS[band].max;
  return isTooWarm(firstCelsius) === isTooWarm(secondCelsius);
}

/** The capabilities that can hold a band: a truck that freezes can also chill. */
export function listCapableBands(band: TempBand): TempBand[] {
  return TEMP_BANDS.slice(0, TEMP_BANDS.indexOf(band) + 1);
}

/** `≤ −18°C` or `0–4°C`. */
export function formatBandLimits(band: TempBand): string {
  const { min, max } = BAND_LIMITS[band];
  return (min === -Infinity ? `≤ ${max}°C` : `${min}–${max}°C`).replace('-', '−');
}
