import type { Order } from '@coldchain/contract';
import {
  formatYuan,
  getMaxRaiseFen,
  listSuggestedRaises,
  parseTypedYuan,
  toYuanDecimal,
  type Fen,
} from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { ChipGroup } from '../../ui/chip-group';
import { Dialog } from '../../ui/dialog';
import { ValueRow } from '../../ui/rows';
import { SubmitButton } from '../../ui/submit-button';
import { TextField } from '../../ui/text-field';
import { useOrderMutation } from '../orders/queries';
import { useMatchStrings } from './match-strings';

export function RaiseDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const t = useMatchStrings();
  const api = useApi();
  // The socket can update `order` before the reply is found to be lost.
  const [initialQuoteFen] = useState(order.quoteFen);
  const raiseOffer = useOrderMutation(order.id, {
    sendRequest: (amountFen: Fen) =>
      api.raiseOffer({ params: { orderId: order.id }, body: { amountFen } }),
    isApplied: ({ quoteFen }, amountFen) => quoteFen === initialQuoteFen + amountFen,
    describeSuccess: ({ quoteFen }) => t('raiseDone', { total: formatYuan(quoteFen) }),
    describeConflict: () => t('changeTooLate', { number: order.number }),
  });
  const [amountInput, setAmountInput] = useState('');

  const amountFen = parseTypedYuan(amountInput);
  const maxRaiseFen = getMaxRaiseFen(order.priceLines);
  const isValid = amountFen > 0 && amountFen <= maxRaiseFen;
  const suggestions = listSuggestedRaises(order.priceLines).map((raise) => ({
    value: raise.amountFen,
    label: `+${raise.percent}%`,
  }));

  return (
    <Dialog title={t('raise')} hasChanges={amountInput !== ''} onClose={onClose}>
      <ChipGroup
        label={t('raise')}
        options={suggestions}
        value={amountFen}
        onChange={(fen) => setAmountInput(toYuanDecimal(fen))}
      />
      <TextField
        label={t('raiseBy')}
        unit={t('yuan')}
        inputMode="decimal"
        value={amountInput}
        onChangeText={setAmountInput}
        error={
          amountInput !== '' && !isValid && t('raiseInvalid', { max: formatYuan(maxRaiseFen) })
        }
      />
      <ValueRow
        label={t('newTotal')}
        value={formatYuan(order.quoteFen + (isValid ? amountFen : 0))}
      />
      <SubmitButton
        label={t('confirmRaise')}
        mutation={raiseOffer}
        disabled={!isValid}
        onPress={() => raiseOffer.mutate(amountFen)}
      />
    </Dialog>
  );
}
