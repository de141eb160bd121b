import type { Order } from '@coldchain/contract';
import {
  formatYuan,
  getMaxRaiseFen,
  listSuggestedRaises,
  parseTypedYuan,
  toYuanDecimal,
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
  const raiseOffer = useOrderMutation(useApi().raiseOffer);
  const [amountInput, setAmountInput] = useState('');

  const amountFen = parseTypedYuan(amountInput);
  const maxRaiseFen = getMaxRaiseFen(order.priceLines);
  const isValid = amountFen > 0 && amountFen <= maxRaiseFen;
  const suggestions = listSuggestedRaises(order.priceLines).map((raise) => ({
    value: raise.amountFen,
    label: `+${raise.percent}%`,
  }));

  return (
    <Dialog title={t('raise')} onClose={onClose}>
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
        onPress={() => raiseOffer.mutate({ params: { orderId: order.id }, body: { amountFen } })}
      />
    </Dialog>
  );
}
