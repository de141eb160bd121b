import type { AccountSummary } from '@coldchain/contract';
import { reviseSuspension } from '@coldchain/domain';

import { getAccountSummary, lockAccountsById, saveAccountSuspension } from '../../modules/identity';
import { sendMessages, type OutgoingMessage } from '../../modules/notifications';
import { runInTransaction, type Context } from '../../platform/context';

function buildMessage(accountId: string, reason: string | null): OutgoingMessage {
  return reason === null
    ? { accountId, type: 'account_reinstated', details: {} }
    : { accountId, type: 'account_suspended', details: { suspensionReason: reason } };
}

/** Suspends the account for `reason`, or reinstates it if that is null. A repeat changes nothing. */
export function setAccountSuspension(
  context: Context,
  accountId: string,
  reason: string | null,
): Promise<AccountSummary> {
  return runInTransaction(context, async (transaction) => {
    const [account] = await lockAccountsById(transaction, [accountId]);
    const current = account?.suspension ?? null;

    if (reason !== (current?.reason ?? null)) {
      const suspension = reviseSuspension(current, reason, transaction.clock.now());
      await saveAccountSuspension(transaction, accountId, suspension);
      await sendMessages(transaction, [buildMessage(accountId, reason)]);
    }
    return getAccountSummary(transaction, accountId);
  });
}
