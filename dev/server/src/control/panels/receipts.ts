import type { Trip } from '@coldchain/contract';

import { getNextReceipt, setNextReceipt, type NextReceipt } from '../../fleet/simulated-receipts';
import { SAMPLE_MAILING } from '../../scenarios';
import type { Panel, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const RECEIPT_LABELS: [NextReceipt, string][] = [
  ['intact', 'Intact'],
  ['short', 'Short'],
  ['damaged', 'Damaged'],
  ['refused', 'Refused'],
  ['noted', 'Note only'],
];

function buildMailingRow({ id: orderId, number }: Trip): PanelRow {
  return {
    text: number,
    buttons: [{ label: 'Mail paper receipt', action: 'mail-paper-receipt', body: { orderId } }],
  };
}

export function createReceiptsPanel({ carrierApi, store }: Simulation): Panel {
  return {
    title: 'Receipts',
    hint: 'An unloaded order with Paper receipt return waits here to be mailed.',
    async listRows() {
      const { items: trips } = await carrierApi.listTrips({
        query: { state: 'unmailed' },
      });
      const buttons = RECEIPT_LABELS.map(([nextReceipt, label]) => ({
        label,
        action: 'next-receipt',
        body: { nextReceipt },
        isPressed: nextReceipt === getNextReceipt(store),
      }));
      return [{ text: 'Next receipt', buttons }, ...trips.map(buildMailingRow)];
    },
    actions: {
      'next-receipt': ({ nextReceipt }: { nextReceipt: NextReceipt }) =>
        setNextReceipt(store, nextReceipt),
      'mail-paper-receipt': ({ orderId }: { orderId: string }) =>
        carrierApi.mailPaperReceipt({ params: { orderId }, body: SAMPLE_MAILING }),
    },
  };
}
