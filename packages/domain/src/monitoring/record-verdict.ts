import type { TemperatureRecord } from './temperature-record';

/** `in_band_as_reported` is true only if a backdated unloading time is. */
export type RecordVerdict =
  'no_readings' | 'out_of_band' | 'incomplete' | 'in_band_as_reported' | 'in_band';

/** True unless there are sensors and each has valid readings, with no gap, fault or suspect period. */
export function hasMissingData({ series }: TemperatureRecord): boolean {
  return (
    series.length === 0 ||
    series.some(
      ({ statistics, suspectPeriods }) =>
        statistics.readingCount === 0 ||
        statistics.gapCount > 0 ||
        statistics.faultCount > 0 ||
        suspectPeriods !== undefined,
    )
  );
}

export function getRecordVerdict(record: TemperatureRecord): RecordVerdict {
  const { series } = record;
  if (series.every(({ statistics }) => statistics.readingCount === 0)) return 'no_readings';
  if (series.some(({ statistics }) => statistics.outOfBandCount > 0)) return 'out_of_band';
  if (hasMissingData(record)) return 'incomplete';
  return record.excludedReadings ? 'in_band_as_reported' : 'in_band';
}
