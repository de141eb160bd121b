import type { Order, OrderChange } from '@coldchain/contract';
import { formatYuan, sumPriceLines, type ChangeState } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { Row } from '../../ui/layout';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { ActionGuard } from '../colleagues/action-guard';
import { ChangeComparison } from './change-comparison';
import { useChangeText } from './change-text';
import { useChangeMutation } from './queries';
import { useChangeStrings } from './strings';

const STATE_TONES: Partial<Record<ChangeState, Tone>> = {
  proposed: 'warning',
  accepted: 'success',
};

type AnswerEndpoint = 'acceptWeightChange' | 'declineWeightChange' | 'withdrawAddressChange';

interface ChangeActionsProps {
  change: OrderChange;
  onClose: () => void;
}

function ChangeActions({ change, onClose }: ChangeActionsProps): ReactNode {
  const t = useChangeStrings();
  const api = useApi();
  const isOnline = useIsOnline();
  const isInert = useIsWithinDoubleTap();
  const params = { orderId: change.orderId, changeId: change.id };
  const answer = useChangeMutation(
    (name: AnswerEndpoint) => api[name]({ params }),
    t('answerTooLate'),
  );
  const isDeclining = answer.isPending && answer.variables === 'declineWeightChange';
  const sendAnswer = (name: AnswerEndpoint): void => answer.mutate(name, { onSuccess: onClose });

  if (change.kind === 'address') {
    return (
      <SubmitButton
        variant="tinted"
        tone="danger"
        label={t('withdraw')}
        mutation={answer}
        onPress={() => sendAnswer('withdrawAddressChange')}
      />
    );
  }
  return (
    <>
      <Caption>{t('declineHint')}</Caption>
      <SubmitButton
        label={t('accept', { total: formatYuan(sumPriceLines(change.proposed.priceLines)) })}
        mutation={{ isPending: answer.isPending && !isDeclining, error: answer.error }}
        disabled={isDeclining}
        onPress={() => sendAnswer('acceptWeightChange')}
      />
      <Button
        variant="plain"
        tone="danger"
        label={t('decline')}
        disabled={answer.isPending || !isOnline}
        isLoading={isDeclining}
        isInert={isInert}
        onPress={() => sendAnswer('declineWeightChange')}
      />
    </>
  );
}

export function ChangeDialog({
  order,
  change,
  onClose,
}: ChangeActionsProps & { order: Order }): ReactNode {
  const t = useChangeStrings();
  const { formatDateTime } = useFormat();
  const { formatSubject } = useChangeText();
  const { state, declineReason: reason } = change;

  return (
    <Dialog title={formatSubject(order, change)} onClose={onClose}>
      <Row spread wrap>
        <Caption>{`${order.number} · ${formatDateTime(change.closedAt ?? change.createdAt)}`}</Caption>
        <Badge tone={STATE_TONES[state] ?? 'neutral'} label={t([state, 'unknownState'])} />
      </Row>
      {reason !== null && <Text>{t('declineReason', { reason })}</Text>}
      <ChangeComparison quote={change} />
      {state === 'proposed' && (
        <ActionGuard action="decide">
          <ChangeActions change={change} onClose={onClose} />
        </ActionGuard>
      )}
    </Dialog>
  );
}
