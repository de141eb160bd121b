import {
  contactUpdateSchema,
  parseValue,
  type ContactUpdate,
  type Order,
} from '@coldchain/contract';
import { CONTACT_KEYS, haveSameContact } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { useCommonStrings } from '../../i18n/common-strings';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { ContactFields } from '../addresses/address-fields';
import {
  createFormState,
  moveLandlineToOtherPhones,
  readInputs,
} from '../addresses/address-form-state';
import { useOrderMutation } from '../orders/queries';
import { useChangeText } from './change-text';
import { findAddress } from './find-address';
import { useChangeStrings } from './strings';

interface ContactDialogProps {
  order: Order;
  stopSeq: number | null;
  onClose: () => void;
}

export function ContactDialog({ order, stopSeq, onClose }: ContactDialogProps): ReactNode {
  const t = useChangeStrings();
  const common = useCommonStrings();
  const api = useApi();
  const { formatTarget } = useChangeText();
  const [initialState] = useState(() => createFormState(findAddress(order, stopSeq), []));
  const [state, setState] = useState(initialState);
  const [showErrors, setShowErrors] = useState(false);

  const updateContact = useOrderMutation(order.id, {
    sendRequest: (body: ContactUpdate) =>
      api.updateOrderContact({ params: { orderId: order.id }, body }),
    isApplied(currentOrder, contact) {
      const address = findAddress(currentOrder, stopSeq);
      return address !== null && haveSameContact(address, contact);
    },
    describeSuccess: () => t('contactSaved'),
    describeConflict: () => t('contactTooLate', { number: order.number }),
  });

  function submitForm(): void {
    const body = parseValue(contactUpdateSchema, {
      stopSeq,
      ...pick(readInputs(state), CONTACT_KEYS),
    });
    if (body) return updateContact.mutate(body, { onSuccess: onClose });

    setState(moveLandlineToOtherPhones);
    setShowErrors(true);
  }

  return (
    <Dialog
      title={t('editContact')}
      hasChanges={!isEqual(state.inputs, initialState.inputs)}
      onClose={onClose}
    >
      <Text bold>{`${order.number} · ${formatTarget(order, stopSeq)}`}</Text>
      <ContactFields state={state} showErrors={showErrors} onChange={setState} />
      {order.carrierId !== null && <Caption>{t('contactHint')}</Caption>}
      <SubmitButton label={common('save')} mutation={updateContact} onPress={submitForm} />
    </Dialog>
  );
}
