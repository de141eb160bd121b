import type { Address } from '@coldchain/domain';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { AddressForm } from '../../addresses/address-form';
import { toAddress } from '../../booking/draft-addresses';
import { useFieldNames } from '../strings';
import { enteredAnswersAtom } from './answers';

export function DefaultPickupScreen({ navigation }: ScreenProps<'ImportPickup'>): ReactNode {
  const fieldNames = useFieldNames();
  const setAnswers = useSetAtom(enteredAnswersAtom);

  function saveAddress(address: Address): void {
    setAnswers((answers) => ({ ...answers, pickup: toAddress(address) }));
    navigation.popTo('ImportQuestions');
  }

  return (
    <AddressForm
      title={fieldNames('pickup')}
      usage="pickup"
      initialAddress={null}
      onSave={saveAddress}
    />
  );
}
