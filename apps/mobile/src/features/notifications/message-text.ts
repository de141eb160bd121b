import type { Message } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import { describeFindings } from '@coldchain/presentation';

import { useLanguage } from '../../i18n/language';
import { useAlertText } from '../alerts/alert-text';
import { useRiskText } from '../arrivals/risk-text';
import { useClaimMessageText } from '../claims/claim-message';
import { useCouponText } from '../coupons/coupon-text';
import { useMatchStrings } from '../order-detail/match-strings';
import { useBankTransferText } from '../payments/bank-transfer/message-text';
import { usePaymentMessageText } from '../payments/message-text';
import { useMessageStrings } from './strings';

/** The second key is for a type from a newer server. */
export function getTitleKeys({
  type,
  orderId,
}: Message): [Message['type'], 'unknownType' | 'unknownAccountType'] {
  return [type, orderId ? 'unknownType' : 'unknownAccountType'];
}

function useAccountMessageText(): (message: Message) => string {
  const t = useMessageStrings();
  const describeCoupon = useCouponText();

  return ({ type, details: { coupon, suspensionReason = '' } }) =>
    coupon
      ? t('coupon_grantedBody', describeCoupon(coupon))
      : t([`${type}Body`, 'unknownAccountTypeBody'], { reason: suspensionReason });
}

function useOrderMessageText(): (message: Message) => string {
  const t = useMessageStrings();
  const language = useLanguage();
  const matchStrings = useMatchStrings();
  const describeAlert = useAlertText();
  const { describeAdjustment, describeOverdue } = usePaymentMessageText();

  return ({
    type,
    details: {
      adjustment,
      alert,
      closure,
      vehicle,
      overdue,
      deliveryException,
      mailing,
      receipt,
      matchNotice,
      statusNote,
      refund,
    },
  }) => {
    if (alert) return describeAlert(alert);
    if (vehicle) return t([`${type}Body`, 'unknownTypeBody'], vehicle);
    if (closure) {
      const amount = formatYuan(closure.chargeFen);
      return t([`${closure.outcome}Closure`, 'closedBody'], { amount });
    }
    if (statusNote) {
      const { cause, reason } = statusNote;
      return `${t([`${cause}Body`, 'unknownTypeBody'])}\n${t('statusReason', { reason })}`;
    }
    if (receipt) return describeFindings(receipt, language);
    if (deliveryException) return t('unloadedWithException');
    if (mailing) return t('paper_receipt_mailedBody', mailing);
    if (adjustment) return describeAdjustment(adjustment);
    if (overdue) return describeOverdue(overdue, type);
    if (refund?.isManual) return t('manualRefund', { amount: formatYuan(refund.amountFen) });
    if (refund)
      return t([`${refund.reason}Refund`, 'unknownTypeBody'], {
        amount: formatYuan(refund.amountFen),
        count: refund.orderCount ?? 1,
      });
    return matchNotice && matchNotice !== 'no_show'
      ? matchStrings([matchNotice, 'unknownNotice'])
      : t([`${type}Body`, 'unknownTypeBody']);
  };
}

/** Returns a function that gives the body of a message in the user's language. */
export function useMessageText(): (message: Message) => string {
  const describeAccountMessage = useAccountMessageText();
  const describeOrderMessage = useOrderMessageText();
  const describeClaimUpdate = useClaimMessageText();
  const describeRisk = useRiskText();
  const describeBankTransfer = useBankTransferText();

  return (message) => {
    if (message.details.claim) return describeClaimUpdate(message.details.claim);
    if (message.details.bankTransfer) return describeBankTransfer(message.details.bankTransfer);
    if (message.details.arrival) return describeRisk(message.details.arrival);
    return message.orderId ? describeOrderMessage(message) : describeAccountMessage(message);
  };
}
