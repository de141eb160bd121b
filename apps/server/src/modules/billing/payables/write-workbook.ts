import { XLSX_CONTENT_TYPE } from '@coldchain/contract';
import type { DateRange, Language } from '@coldchain/domain';
import { createFormatter, type Formatter } from '@coldchain/presentation';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import writeExcelFile from 'write-excel-file/node';

import type { FileReply } from '../../../platform/http/routes';
import { buildSheet, type SheetColumn } from '../statements/build-sheet';
import { getStrings, type Strings as StatementStrings } from '../statements/strings';
import type { PayableTrip } from './load-payables';

const STRINGS = {
  carriersSheet: { en: 'Carriers', zh: '承运方汇总' },
  tripsSheet: { en: 'Trips', zh: '运单明细' },
  carrier: { en: 'Carrier', zh: '承运方' },
  carrierId: { en: 'Carrier ID', zh: '承运方编号' },
  reportedAt: { en: 'Delivery reported (China time)', zh: '送达上报时间（北京时间）' },
  owedFen: { en: 'Owed', zh: '应付运费' },
  adjustmentFen: { en: 'Adjustments (not included)', zh: '货主费用调整（未计入）' },
  compensationFen: { en: 'Compensation (not included)', zh: '理赔赔款（未计入）' },
};
type Strings = StatementStrings & Record<keyof typeof STRINGS, string>;

const AMOUNT_FIELDS = ['owedFen', 'adjustmentFen', 'compensationFen'] as const;

/** `listTrips` returns the trips whose amounts a row totals. */
function listCarrierColumns(
  t: Strings,
  listTrips: (row: PayableTrip) => PayableTrip[] | undefined,
): SheetColumn<PayableTrip>[] {
  return [
    { header: t.carrier, type: 'text', width: 30, getValue: (row) => row.carrierName },
    { header: t.carrierId, type: 'text', width: 38, getValue: (row) => row.carrierId },
    ...AMOUNT_FIELDS.map((field): SheetColumn<PayableTrip> => ({
      header: t[field],
      type: 'amount',
      getValue: (row) => sumBy(listTrips(row), field),
    })),
  ];
}

function listTripColumns(t: Strings, { formatRoute }: Formatter): SheetColumn<PayableTrip>[] {
  return [
    { header: t.orderNumber, type: 'text', width: 12, getValue: (trip) => trip.number },
    { header: t.route, type: 'text', width: 30, getValue: (trip) => formatRoute(trip.cityCodes) },
    { header: t.plate, type: 'text', width: 12, getValue: (trip) => trip.plate },
    { header: t.reportedAt, type: 'time', getValue: (trip) => trip.chargedAt },
    ...listCarrierColumns(t, (trip) => [trip]),
  ];
}

export async function writePayablesWorkbook(
  trips: PayableTrip[],
  { fromDate, toDate, language }: DateRange & { language: Language },
): Promise<FileReply> {
  const t = { ...getStrings(language), ...mapValues(STRINGS, (texts) => texts[language]) };
  const tripsByCarrierId = groupBy(trips, 'carrierId');

  const content = await writeExcelFile([
    buildSheet(
      { name: t.carriersSheet, totalLabel: t.total },
      listCarrierColumns(t, ({ carrierId }) => tripsByCarrierId[carrierId]),
      uniqBy(trips, 'carrierId'),
    ),
    buildSheet(
      { name: t.tripsSheet, totalLabel: t.total },
      listTripColumns(t, createFormatter(language)),
      trips,
    ),
  ]).toBuffer();
  const fileName = `carrier-payables-${fromDate}-to-${toDate}.xlsx`;
  return { contentType: XLSX_CONTENT_TYPE, content, fileName };
}
