import type { AccountExceptions, AccountSummary, ApiClient } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';

import type { Panel, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const MAX_ACCOUNT_ROWS = 5;
const SAMPLE_EXCEPTIONS = { pauseAfterDays: null, maxDeclaredValueFen: 500_000_000 };

async function buildAccountRow(
  api: ApiClient,
  { id: accountId, phone }: AccountSummary,
): Promise<PanelRow> {
  const { terms, bookingPause } = await api.getAccountStandingForOperations({
    params: { accountId },
  });
  const state = bookingPause ? `paused for ${formatYuan(bookingPause.amountFen)}` : 'not paused';
  const hasExceptions = terms.pauseAfterDays === null;
  const toggle = {
    label: 'No pause, higher limit',
    action: 'set-term-exceptions',
    body: { accountId, exceptions: hasExceptions ? {} : SAMPLE_EXCEPTIONS },
    isPressed: hasExceptions,
  };

  return {
    text: `${phone} · ${state} · declares up to ${formatYuan(terms.maxDeclaredValueFen)}`,
    buttons: [toggle],
  };
}

export function createOverduePanel({ operationsApi: api }: Simulation): Panel {
  return {
    title: 'Overdue payment',
    hint: 'Leave an order unpaid and press Skip 1 day. Reminders come on days 1 and 3, and booking pauses on day 7.',
    async listRows() {
      const { items } = await api.listShippers({ query: { limit: MAX_ACCOUNT_ROWS } });
      return Promise.all(items.map((account) => buildAccountRow(api, account)));
    },
    actions: {
      'set-term-exceptions': ({ accountId, exceptions }: AccountExceptions) =>
        api.setTermExceptions({
          params: { accountId },
          body: { exceptions, reason: 'New contract' },
        }),
    },
  };
}
