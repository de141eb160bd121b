import { findMemberName } from '@coldchain/contract';
import {
  getRangeSeconds,
  getRecordVerdict,
  hasMissingData,
  type Address,
  type RecordVerdict,
  type SensorStatistics,
} from '@coldchain/domain';
import {
  describeExcludedReadings,
  describeLateStep,
  formatNumber,
  formatTempTarget,
} from '@coldchain/presentation';
import compact from 'lodash/compact';
import filter from 'lodash/filter';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';

import { drawHeading, drawNotice, type Pdf, type Tone } from './document';
import { formatMinute, MISSING_VALUE, type Report } from './report';
import { drawRow, drawTable, layOutRow } from './table';

const VERDICT_TONES: Record<RecordVerdict, Tone> = {
  in_band: 'success',
  in_band_as_reported: 'warning',
  out_of_band: 'danger',
  incomplete: 'warning',
  no_readings: 'warning',
};

export function drawVerdict(pdf: Pdf, { order, record, excursions, t }: Report): void {
  if (!order.unloadedAt) {
    const detail = t('underWayDetail', { time: formatMinute(record.range.to) });
    drawNotice(pdf, 'primary', t('underWay'), detail);
  }

  const formatTotal = (field: keyof SensorStatistics): string =>
    formatNumber(sumBy(record.series, ({ statistics }) => statistics[field] ?? 0));
  const counts = t('counts', {
    readingCount: formatTotal('readingCount'),
    outOfBandCount: formatTotal('outOfBandCount'),
    excursionCount: formatNumber(excursions.currentCount),
    gapCount: formatTotal('gapCount'),
    faultCount: formatTotal('faultCount'),
  });
  const suspectSensorIds = map(filter(record.series, 'suspectPeriods'), 'sensorId');
  const details = compact([
    record.series.length > 0 && counts,
    suspectSensorIds.length > 0 && t('suspectSensors', { sensors: suspectSensorIds.join(', ') }),
    hasMissingData(record) && t('unknownTemperature'),
  ]);

  const verdict = getRecordVerdict(record);
  drawNotice(pdf, VERDICT_TONES[verdict], t(verdict), details.join('\n'));
}

/** Draws nothing if every step was reported on time. */
export function drawLateSteps(pdf: Pdf, { order, record, language, t, formatter }: Report): void {
  if (order.lateSteps.length === 0) return;

  const { excludedReadings } = record;
  const details = order.lateSteps.map((step) =>
    describeLateStep(step, order.stops.length, formatter),
  );
  if (excludedReadings) details.push(describeExcludedReadings(excludedReadings, language));
  drawNotice(pdf, excludedReadings ? 'warning' : 'primary', t('reportedLate'), details.join('\n'));
}

export function drawShipment(pdf: Pdf, { order, record, memberNames, t, formatter }: Report): void {
  const { vehicleLengthM: lengthM } = order;
  const vehicle = compact([order.plate, lengthM && t('vehicleLength', { lengthM })]).join(' · ');
  const goods = compact([order.goodsName, t(order.goodsCategory)]).join(' · ');
  const load = t('loadValue', {
    weight: formatter.formatWeight(order.weightKg),
    volume: formatNumber(order.volumeM3),
    pieces: formatNumber(order.pieces),
  });
  const target = formatTempTarget(order, formatter.language);
  const monitoredTime = formatter.formatDuration(getRangeSeconds(record.range));
  const bookerName = findMemberName(memberNames, order.bookedBy);

  const fieldColumns = [{ weight: 3, style: 'caption' }, { weight: 7 }] as const;
  const rows = compact([
    [t('goods'), goods, t('service'), t(order.serviceType)],
    [t('load'), load, t('vehicle'), vehicle],
    [t('targetRange'), target, t('driver'), order.driverName ?? MISSING_VALUE],
    [t('monitoredTime'), monitoredTime, t('reference'), order.reference ?? MISSING_VALUE],
    bookerName && [t('bookedBy'), bookerName, t('bookedAt'), formatMinute(order.createdAt)],
  ]).map((texts) => layOutRow(pdf, [...fieldColumns, ...fieldColumns], texts));

  drawHeading(pdf, t('shipment'), sumBy(rows, 'height'));
  for (const row of rows) drawRow(pdf, row);
}

export function drawRoute(pdf: Pdf, report: Report): void {
  const { order, t, formatter } = report;
  const formatAddress = (address: Address): string =>
    `${formatter.formatRegion(address)} · ${address.text}`;

  drawTable(pdf, report, {
    title: t('route'),
    columns: [
      { header: t('location'), weight: 15, style: 'strong' },
      { header: t('address'), weight: 49 },
      { header: t('arrivedAt'), weight: 18 },
      { header: t('handledAt'), weight: 18 },
    ],
    rows: [
      [t('pickup'), formatAddress(order.pickup), MISSING_VALUE, formatMinute(order.pickedUpAt)],
      ...order.stops.map(({ seq, address, pieces, arrivedAt, unloadedAt }) => [
        formatter.formatStop(seq, order.stops.length),
        compact([
          formatAddress(address),
          pieces && t('piecesValue', { pieces: formatNumber(pieces) }),
        ]).join(' · '),
        formatMinute(arrivedAt),
        formatMinute(unloadedAt),
      ]),
    ],
  });
}
