import { addressInputSchema, parseValue } from '@coldchain/contract';
import { toYuanDecimal, type Address } from '@coldchain/domain';
import pick from 'lodash/pick';

import { EMPTY_DRAFT, type Draft } from '../../booking/draft';
import { toTypedTempRange } from '../../booking/draft-temp-target';
import type { PickupChoice } from '../../orders/pickup-choice';
import type { RowEdit, SheetRow } from '../import-state';

export function getStopSlot(stopSeq: number): string {
  return `stop-${stopSeq}`;
}

/** What the sheet has of the address in `slot`, complete or not. */
export function findSheetAddress({ draft }: SheetRow, slot: string): Partial<Address> | undefined {
  if (slot === 'pickup') return draft.pickup;
  return draft.stops?.find((_, index) => getStopSlot(index + 1) === slot);
}

export function getRowWindow({ draft }: SheetRow, { changes }: RowEdit = {}): PickupChoice {
  if (changes?.window !== undefined) return changes.window;

  const { windowStart, windowEnd } = draft;
  return windowStart && windowEnd ? { windowStart, windowEnd } : null;
}

/** The row as the stepper would hold it. An incomplete address is left out until it is mended. */
export function toRowDraft(row: SheetRow, edit: RowEdit = {}): Draft {
  const { requestId, draft: fields } = row;
  const { tempBand = null, tempRange, declaredValueFen, stops = [] } = fields;
  // Choosing a band sets `tempRange` to undefined, which the stored JSON omits.
  const hasRange = tempBand && tempRange && !edit.changes?.tempBand;

  return {
    ...EMPTY_DRAFT,
    ...pick(
      fields,
      'serviceType',
      'goodsCategory',
      'vehicleLengthM',
      'latestArrivalAt',
      'receiptReturn',
    ),
    requestId,
    pickup: parseValue(addressInputSchema, fields.pickup) ?? null,
    stops: stops.flatMap((stop, index) => {
      const address = parseValue(addressInputSchema, stop);
      return address ? [{ ...address, key: getStopSlot(index + 1) }] : [];
    }),
    tempBand,
    tempRange: hasRange ? toTypedTempRange({ tempBand, tempRange }) : undefined,
    weightKg: String(fields.weightKg ?? ''),
    volumeM3: String(fields.volumeM3 ?? ''),
    pieces: String(fields.pieces ?? ''),
    goodsName: fields.goodsName ?? '',
    driverNote: fields.driverNote ?? '',
    reference: fields.reference ?? '',
    declaredValueYuan: declaredValueFen ? toYuanDecimal(declaredValueFen) : '',
    ...edit.changes,
    window: getRowWindow(row, edit),
    couponChoice: { couponId: null },
  };
}
