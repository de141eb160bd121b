import type { Fen } from '../../common/money';
import type { MatchNotice } from './match-progress';
import { canTransition, isOnBoard, type OrderStatus } from './order-status';

interface OrderState {
  status: OrderStatus;
  matchNotice: MatchNotice | null;
  finalFen: Fen | null;
  receiptCount: number;
  isInvoiceable: boolean;
}

const ACTION_PREDICATES = {
  cancel: ({ status }) => canTransition(status, 'cancelled'),
  raise: ({ matchNotice }) => matchNotice === 'no_taker',
  reschedule: ({ matchNotice }) => matchNotice === 'window_passed' || matchNotice === 'no_show',
  replaceVehicle: ({ matchNotice }) => matchNotice === 'no_show',
  pay: ({ status }) => canTransition(status, 'settled'),
  viewTemperature: ({ status, finalFen }) => isOnBoard(status) || finalFen !== null,
  viewReceipt: ({ receiptCount }) => receiptCount > 0,
  requestInvoice: ({ isInvoiceable }) => isInvoiceable,
} satisfies Record<string, (order: OrderState) => boolean>;

export type OrderAction = keyof typeof ACTION_PREDICATES;

const ORDER_ACTIONS = Object.keys(ACTION_PREDICATES) as OrderAction[];

/** What the shipper can do with an order now. */
export function listOrderActions(order: OrderState): OrderAction[] {
  return ORDER_ACTIONS.filter((action) => ACTION_PREDICATES[action](order));
}
