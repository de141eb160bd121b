import type {
  ApiClient,
  Invoice,
  InvoiceOrder,
  InvoiceRequest,
  InvoiceTitle,
} from '@coldchain/contract';
import { SECOND, type InvoiceKind } from '@coldchain/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import { useEffect, useEffectEvent } from 'react';

import { resolveOutcome, UnknownOutcomeError } from '../../../api/outcome';
import { useApi } from '../../../api/services';
import type { MutationState } from '../../../ui/submit-button';

const RECHECK_INTERVAL_MS = 5 * SECOND;

export interface InvoiceDraft {
  title: InvoiceTitle;
  kind: InvoiceKind;
  email: string;
  orders: InvoiceOrder[];
}

interface InvoiceSubmission extends MutationState {
  /** The outcome was unknown at first, and a later check found no request. */
  isNotReceived: boolean;
  submitDraft: () => void;
}

function toInvoiceRequest({
  title: { id, ...expectedTitle },
  kind,
  email,
  orders,
}: InvoiceDraft): InvoiceRequest {
  return {
    titleId: id,
    expectedTitle,
    kind,
    email,
    orderIds: orders.map((order) => order.id),
  };
}

async function findInvoice(
  api: ApiClient,
  { expectedTitle, kind, email, orderIds }: InvoiceRequest,
): Promise<Invoice | undefined> {
  const [orderId] = orderIds;
  const invoiceId = orderId && (await api.getOrder({ params: { orderId } })).invoiceId;
  if (!invoiceId) return undefined;

  const invoice = await api.getInvoice({ params: { invoiceId } });
  return isMatch(invoice, { ...expectedTitle, kind, email, orderCount: orderIds.length })
    ? invoice
    : undefined;
}

/** Calls `onSubmitted` once the server is known to hold `draft`. Polls while the outcome is unknown. */
export function useInvoiceSubmission(
  draft: InvoiceDraft,
  onSubmitted: (invoice: Invoice) => void,
): InvoiceSubmission {
  const api = useApi();
  const body = toInvoiceRequest(draft);

  const mutation = useMutation({
    mutationFn: () => resolveOutcome(api.requestInvoice({ body }), () => findInvoice(api, body)),
  });
  const { data: foundInvoice } = useQuery({
    queryKey: ['invoice-outcome', mutation.submittedAt],
    queryFn: async () => (await findInvoice(api, body)) ?? null,
    enabled: mutation.error instanceof UnknownOutcomeError,
    refetchInterval: RECHECK_INTERVAL_MS,
    gcTime: 0,
    meta: { isTransient: true },
  });

  const invoice = mutation.data ?? foundInvoice;
  const handleSubmitted = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (invoice) handleSubmitted(invoice);
  }, [invoice]);

  return {
    isPending: mutation.isPending,
    error: mutation.error,
    isNotReceived: foundInvoice === null,
    submitDraft: () => mutation.mutate(),
  };
}
