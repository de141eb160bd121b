import type { BankTransfer, ManualRefund } from '@coldchain/contract';
import { formatYuan, getElapsedMs, MINUTE, type Fen, type Instant } from '@coldchain/domain';
import map from 'lodash/map';
import union from 'lodash/union';

import {
  confirmBankTransfer,
  recordManualRefund,
  rejectBankTransfer,
  type BankItem,
} from '../../scenarios';
import { buildToggle, type Panel, type PanelButton, type PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const MAX_TRANSFER_ROWS = 10;
const SURPLUS_FEN = 10_000;

function buildTransferRow({ id, reference, amountFen, state, failure }: BankTransfer): PanelRow {
  const buildButton = (receivedFen: Fen): PanelButton => ({
    label: `Receive ${formatYuan(receivedFen)}`,
    action: 'confirm-bank-transfer',
    body: { id, amountFen: receivedFen },
  });
  const buttons = [amountFen, amountFen + SURPLUS_FEN, Math.ceil(amountFen / 2)].map(buildButton);
  if (state === 'created')
    buttons.push({ label: 'Never arrived', action: 'reject-bank-transfer', body: { id } });

  return { text: `${reference} · ${failure ?? state}`, buttons };
}

function buildRefundRow({ id, amountFen, providerRef, reason }: ManualRefund): PanelRow {
  return {
    text: `${providerRef} · ${reason}`,
    buttons: [
      {
        label: `Send back ${formatYuan(amountFen)}`,
        action: 'record-manual-refund',
        body: { id, amountFen },
      },
    ],
  };
}

export function createBankTransfersPanel({ stack, store, operationsApi: api }: Simulation): Panel {
  const isPaused = (): boolean => store.get('isBankPaused') ?? false;
  const isDue = ({ createdAt }: { createdAt: Instant }): boolean =>
    getElapsedMs(createdAt, stack.clock.now()) >= MINUTE;
  const listPendingTransfers = async (): Promise<BankTransfer[]> =>
    (await api.listBankTransfers({ query: {} })).items;
  const listRefunds = async (): Promise<ManualRefund[]> =>
    (await api.listManualRefunds({ query: {} })).items;
  let shownReferences: string[] = [];

  /** A transfer keeps its row once it is closed, so that its money can arrive late or twice. */
  async function listShownTransfers(): Promise<BankTransfer[]> {
    const pendingReferences = map(await listPendingTransfers(), 'reference');
    shownReferences = union(shownReferences, pendingReferences);
    if (shownReferences.length === 0) return [];

    const reference = shownReferences.slice(-MAX_TRANSFER_ROWS).join();
    return (await api.listBankTransfers({ query: { reference } })).items;
  }

  return {
    title: 'Bank transfers',
    hint: 'Operations confirm a transfer, and send a refund, after a minute. Turn on Pause the bank to decide yourself.',
    listRows: async () => [
      {
        buttons: [buildToggle('Pause the bank', 'pause-bank', 'isPaused', isPaused())],
      },
      ...(await listShownTransfers()).map(buildTransferRow),
      ...(await listRefunds()).map(buildRefundRow),
    ],
    actions: {
      'pause-bank': (body: { isPaused: boolean }) => store.set('isBankPaused', body.isPaused),
      'confirm-bank-transfer': (transfer: BankItem) => confirmBankTransfer(api, transfer),
      'reject-bank-transfer': (transfer: BankItem) => rejectBankTransfer(api, transfer),
      'record-manual-refund': (refund: BankItem) => recordManualRefund(api, refund),
    },
    async runTick() {
      if (isPaused()) return;

      for (const transfer of (await listPendingTransfers()).filter(isDue)) {
        await confirmBankTransfer(api, transfer);
      }
      for (const refund of (await listRefunds()).filter(isDue)) {
        await recordManualRefund(api, refund);
      }
    },
  };
}
