import type { ApiClient, Ledger, Trip } from '@coldchain/contract';
import { formatYuan, getPresetRanges, type Fen } from '@coldchain/domain';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { adjustOrder, refundOrder, type LedgerChange } from '../../scenarios';
import { buildToggle, type Panel, type PanelButton, type PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const STEP_FEN = 10_000;
const MAX_ORDER_ROWS = 5;

function listOrderButtons(
  orderId: string,
  { chargedFen, dueFen, payments }: Ledger,
): PanelButton[] {
  const reductionFen = Math.min(STEP_FEN, chargedFen);
  const failedFen = sumBy(payments, 'failedRefundFen');
  const buildButton = (verb: string, action: string, amountFen: Fen): PanelButton => ({
    label: `${verb} ${formatYuan(Math.abs(amountFen))}`,
    action,
    body: { orderId, amountFen },
  });

  return compact([
    dueFen > 0 && buildButton('Deduct', 'adjust-order', -reductionFen),
    dueFen > 0 && buildButton('Add', 'adjust-order', STEP_FEN),
    dueFen < chargedFen && buildButton('Refund', 'refund-order', reductionFen),
    failedFen > 0 && buildButton('Retry refund of', 'retry-refunds', failedFen),
    failedFen > 0 && buildButton('Refund by bank', 'refund-manually', failedFen),
  ]);
}

async function buildOrderRow(api: ApiClient, { id: orderId, number }: Trip): Promise<PanelRow> {
  const ledger = await api.getLedgerForOperations({ params: { orderId } });
  const { dueFen, paidFen, refundedFen } = ledger;

  return {
    text: `${number} · due ${formatYuan(dueFen)} · paid ${formatYuan(paidFen)} · refunded ${formatYuan(refundedFen)}`,
    buttons: listOrderButtons(orderId, ledger),
  };
}

export function createLedgerPanel({ stack, carrierApi, operationsApi: api }: Simulation): Panel {
  const { clock, paymentGateway } = stack;

  return {
    title: 'Adjustments and refunds',
    hint: 'For a failed refund, turn on Refuse refunds first.',
    async listRows() {
      const isRefusing = paymentGateway.isRefusingRefunds();
      const toggle = buildToggle('Refuse refunds', 'refuse-refunds', 'isRefusing', isRefusing);
      const trips = await carrierApi.listTrips({
        query: { state: 'finished', limit: MAX_ORDER_ROWS },
      });
      const chargedTrips = trips.items.filter(({ status }) => status !== 'cancelled');
      const { carriers } = await api.getCarrierPayables({
        query: getPresetRanges(clock.now()).thisMonth,
      });

      return [
        { buttons: [toggle] },
        ...(await Promise.all(chargedTrips.map((trip) => buildOrderRow(api, trip)))),
        ...carriers.map(({ name, owedFen }) => ({
          text: `${name} is owed ${formatYuan(owedFen)} for this month`,
        })),
      ];
    },
    actions: {
      'refuse-refunds': ({ isRefusing }: { isRefusing: boolean }) =>
        paymentGateway.setRefusingRefunds(isRefusing),
      'adjust-order': (change: LedgerChange) => adjustOrder(api, change),
      'refund-order': (change: LedgerChange) => refundOrder(api, change),
      'refund-manually': ({ orderId }: LedgerChange) =>
        api.retryRefunds({
          params: { orderId },
          body: { isManual: true, reason: 'The gateway refuses it' },
        }),
      'retry-refunds': ({ orderId }: LedgerChange) =>
        api.retryRefunds({
          params: { orderId },
          body: { reason: 'The gateway accepts refunds again' },
        }),
    },
  };
}
