import { formatYuan, type Address } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/format';
import { useTerms } from '../../../i18n/terms';
import { Caption } from '../../../ui/text';
import { useOrderText } from '../../orders/order-text';
import { useDepartureText } from '../../timetable/departure-text';
import { sheetAtom } from '../import-state';
import { useFieldNames } from '../strings';
import type { PreviewRow } from './preview-rows';

/** Falls back on the sheet's incomplete addresses. */
export function listShownStops({ draft, sheetRow }: PreviewRow): Partial<Address>[] {
  return draft.stops.length > 0 ? draft.stops : (sheetRow.draft.stops ?? []);
}

/** The valid values of a row, a topic per line. */
export function RowDetails({ row }: { row: PreviewRow }): ReactNode {
  const terms = useTerms();
  const fieldNames = useFieldNames();
  const { formatDateTime, formatRegion } = useFormat();
  const { formatDistance, formatLoad, formatService, formatTarget, formatWindow } = useOrderText();
  const describeDeparture = useDepartureText(row.quote);
  const { draft, values, quote } = row;
  const { tempBand, tempRange = null, weightKg, volumeM3, pieces, window } = values;
  const { goodsCategory, vehicleLengthM = null, latestArrivalAt, declaredValueFen } = values;
  const sheet = useAtomValue(sheetAtom);
  // The list's header shows the default pickup.
  const defaultPickup = sheet?.absentFields.includes('pickup') ? sheet.defaults.pickup : undefined;
  const pickup = draft.pickup?.text === defaultPickup?.text ? null : draft.pickup;

  const lines = [
    [pickup && `${fieldNames('pickup')} ${pickup.text}`, pickup?.contactName],
    ...listShownStops(row).flatMap(({ cityCode, districtCode = null, ...stop }) => [
      [cityCode && districtCode && formatRegion({ cityCode, districtCode }), stop.text],
      [stop.contactName, stop.contactPhone],
    ]),
    [
      values.goodsName ?? (goodsCategory && terms(goodsCategory)),
      tempBand && formatTarget({ tempBand, tempRange }),
      weightKg && volumeM3 && pieces && formatLoad({ weightKg, volumeM3, pieces }),
    ],
    [formatService({ ...draft, vehicleLengthM }), quote && formatDistance(quote)],
    [
      window && formatWindow(window),
      window?.departure && describeDeparture(window.departure).times,
    ],
    [
      latestArrivalAt && `${fieldNames('latestArrivalAt')} ${formatDateTime(latestArrivalAt)}`,
      declaredValueFen && `${fieldNames('declaredValueFen')} ${formatYuan(declaredValueFen)}`,
      values.receiptReturn && terms('receipt_return'),
      values.warehouseDelivery && terms('warehouse_delivery'),
      values.driverNote,
    ],
  ];

  return <Caption>{compact(lines.map((parts) => compact(parts).join(' · '))).join('\n')}</Caption>;
}
