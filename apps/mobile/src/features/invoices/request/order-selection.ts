import type { InvoiceOrder } from '@coldchain/contract';
import { getChinaMonth, type Month } from '@coldchain/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import { useInvoiceableMonths, useInvoiceableOrders } from '../queries';

export interface InitialSelection {
  /** The month to show first. Defaults to the newest that has orders to invoice. */
  month?: Month;
  /** Each selected order's month of payment. */
  monthsByOrderId?: ReadonlyMap<string, Month>;
}

export interface OrderSelection {
  /** The month on screen. Undefined if no month has orders to invoice. */
  month: Month | undefined;
  ordersQuery: UseQueryResult<InvoiceOrder[]> | undefined;
  /** The selected orders of all months that can still be invoiced. */
  selectedOrders: InvoiceOrder[];
  /** False while `selectedOrders` may lack the orders of a month that has not loaded. */
  isLoaded: boolean;
  /** How many selected orders the server does not offer, and so are not in `selectedOrders`. */
  unavailableCount: number;
  isSelected: (order: InvoiceOrder) => boolean;
  showMonth: (month: Month) => void;
  /** Deselects `orders` if all of them are selected, and otherwise selects them all. */
  toggleOrders: (orders: InvoiceOrder[]) => void;
}

export function useOrderSelection(initial: InitialSelection): OrderSelection {
  const [chosenMonth, showMonth] = useState(initial.month);
  const [monthsByOrderId, setMonthsByOrderId] = useState(() => new Map(initial.monthsByOrderId));

  const months = useInvoiceableMonths().data?.map(({ month }) => month) ?? [];
  const month = months.find((candidate) => candidate === chosenMonth) ?? months[0];
  const queries = useInvoiceableOrders(compact(uniq([month, ...monthsByOrderId.values()])));
  const isSelected = ({ id }: InvoiceOrder): boolean => monthsByOrderId.has(id);
  const selectedOrders = queries.flatMap(({ data = [] }) => data.filter(isSelected));
  const isLoaded = queries.every(({ data }) => data !== undefined);

  function toggleOrders(orders: InvoiceOrder[]): void {
    const areAllSelected = orders.every(isSelected);
    const nextSelection = new Map(monthsByOrderId);

    for (const { id, settledAt } of orders) {
      if (areAllSelected) nextSelection.delete(id);
      else nextSelection.set(id, getChinaMonth(settledAt));
    }
    setMonthsByOrderId(nextSelection);
  }

  return {
    month,
    ordersQuery: month === undefined ? undefined : queries[0],
    selectedOrders,
    isLoaded,
    unavailableCount: isLoaded ? monthsByOrderId.size - selectedOrders.length : 0,
    isSelected,
    showMonth,
    toggleOrders,
  };
}
