import { getReportFileName } from '@coldchain/contract';
import {
  addMs,
  formatChinaTime,
  getTempLimits,
  isOutOfBand,
  isProbeFault,
  type Language,
  type Reading,
  type TempLimits,
  type TimeRange,
} from '@coldchain/domain';
import { stringify, type Options } from 'csv-stringify/sync';

import { getOrderRow } from '../../modules/booking';
import { getMonitoredSensors } from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';
import { createTranslator } from './strings';

/** Bounds the time for which one page blocks the event loop. */
const READINGS_PER_PAGE = 500;

/** `escape_formulas` applies to text only, so a negative temperature stays a number. */
const CSV_OPTIONS: Options = { record_delimiter: 'windows', escape_formulas: true };

function classifyReading(
  celsius: number,
  limits: TempLimits,
): 'probeFault' | 'outOfRange' | 'inRange' {
  if (isProbeFault(celsius)) return 'probeFault';
  return isOutOfBand(celsius, limits) ? 'outOfRange' : 'inRange';
}

/** Uses keyset pagination, so no database connection is held between pages. */
async function* loadReadingPages(
  { db }: Context,
  sensorKey: number,
  range: TimeRange,
): AsyncGenerator<Omit<Reading, 'sensorId'>[]> {
  let from = range.from;

  while (true) {
    const readings = await db
      .selectFrom('readings')
      .select(['at', 'celsius'])
      .where('sensorKey', '=', sensorKey)
      .where('at', '>=', from)
      .where('at', '<=', range.to)
      .orderBy('at')
      .limit(READINGS_PER_PAGE)
      .execute();
    const lastReading = readings.at(-1);
    if (!lastReading) return;

    yield readings;
    from = addMs(lastReading.at, 1);
  }
}

/** Streams every reading in the monitoring window as CSV, ordered by sensor and then by time. */
export async function exportReadings(
  context: Context,
  orderId: string,
  language: Language,
): Promise<FileReply> {
  const t = createTranslator(language);
  const order = await getOrderRow(context, orderId);
  const limits = getTempLimits(order);
  const { sensors, monitoringWindow } = await getMonitoredSensors(context, order);

  async function* generateChunks(): AsyncGenerator<string> {
    // Without a byte order mark, Chinese Excel decodes the file as GBK.
    const header = [t('csvTime'), t('sensor'), t('csvCelsius'), t('csvStatus')];
    yield stringify([header], { ...CSV_OPTIONS, bom: true });

    for (const { key, sensorId } of sensors) {
      for await (const readings of loadReadingPages(context, key, monitoringWindow)) {
        const rows = readings.map(({ at, celsius }) => [
          formatChinaTime(at),
          sensorId,
          celsius,
          t(classifyReading(celsius, limits)),
        ]);
        yield stringify(rows, CSV_OPTIONS);
      }
    }
  }

  return {
    contentType: 'text/csv; charset=utf-8',
    fileName: getReportFileName(order.number, 'csv'),
    content: generateChunks(),
  };
}
