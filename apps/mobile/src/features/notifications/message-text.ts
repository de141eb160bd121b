import type { Message } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';

import { useAlertText } from '../alerts/alert-text';
import { useMatchStrings } from '../order-detail/match-strings';
import { useMessageStrings } from './strings';

/** Returns a function that gives the body of a message in the user's language. */
export function useMessageText(): (message: Message) => string {
  const t = useMessageStrings();
  const matchStrings = useMatchStrings();
  const describeAlert = useAlertText();

  return ({ type, details: { alert, matchNotice, refund } }) => {
    if (alert) return describeAlert(alert);
    if (refund)
      return t([`${refund.reason}Refund`, 'unknownTypeBody'], {
        amount: formatYuan(refund.amountFen),
      });
    return matchNotice
      ? matchStrings([matchNotice, 'unknownNotice'])
      : t([`${type}Body`, 'unknownTypeBody']);
  };
}
