import { setImmediate } from 'node:timers/promises';

import { getReportFileName } from '@coldchain/contract';
import {
  formatChinaTimeMs,
  getTempLimits,
  isOutOfBand,
  isProbeFault,
  type Language,
  type Sample,
  type TempLimits,
} from '@coldchain/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';

import { getOrderRow } from '../../modules/booking';
import {
  acceptAnyValue,
  getMonitoredSensors,
  streamReadings,
  toMsRange,
} from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';
import { createTranslator } from './strings';

/** Bounds the time for which one chunk blocks the event loop. */
const READINGS_PER_CHUNK = 1024;

/** `escape_formulas` applies to text only, so a negative temperature stays a number. */
const CSV_OPTIONS: Options = { record_delimiter: 'windows', escape_formulas: true };

type ReadingStatus = 'probeFault' | 'outOfRange' | 'inRange';

const formatCell = (text: string): string => stringify([[text]], { ...CSV_OPTIONS, eof: false });

function classifyReading(celsius: number, limits: TempLimits): ReadingStatus {
  if (isProbeFault(celsius)) return 'probeFault';
  return isOutOfBand(celsius, limits) ? 'outOfRange' : 'inRange';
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
  const { from, to } = monitoringWindow;

  /** Times and numbers need no escaping, and `stringify` would take most of the time. */
  function formatReadings(sensorId: string, readings: Sample[]): string {
    const sensorCell = formatCell(sensorId);
    const formatStatus = memoize((status: ReadingStatus) => formatCell(t(status)));

    const lines = readings.map(({ timeMs, celsius }) => {
      const statusCell = formatStatus(classifyReading(celsius, limits));
      return `${formatChinaTimeMs(timeMs)},${sensorCell},${celsius},${statusCell}\r\n`;
    });
    return lines.join('');
  }

  async function* generateChunks(): AsyncGenerator<string> {
    // Without a byte order mark, Chinese Excel decodes the file as GBK.
    const header = [t('csvTime'), t('sensor'), t('csvCelsius'), t('csvStatus')];
    yield stringify([header], { ...CSV_OPTIONS, bom: true });

    for (const sensor of sensors) {
      const search = { sensor, ...toMsRange(from, to), accepts: acceptAnyValue };

      for await (const page of streamReadings(context, [search])) {
        for (const readings of chunk(page, READINGS_PER_CHUNK)) {
          yield formatReadings(sensor.sensorId, readings);
          await setImmediate();
        }
      }
    }
  }

  return {
    contentType: 'text/csv; charset=utf-8',
    fileName: getReportFileName(order.number, 'csv'),
    content: generateChunks(),
  };
}
