import type { Order } from '@coldchain/contract';
import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { useCommonStrings } from '../../i18n/common-strings';
import type { ScreenProps } from '../../navigation/routes';
import { Dialog } from '../../ui/dialog';
import { PlaceholderScreen } from '../../ui/placeholder-screen';
import { SubmitButton } from '../../ui/submit-button';
import { AddressForm } from '../addresses/address-form';
import { isSameAddress } from '../addresses/compare-address';
import { AddressLines } from '../orders/address-lines';
import { useOrder, useOrderMutation } from '../orders/queries';
import { findSeparateMailingAddress } from './mailing-address';
import { usePaperReceiptStrings } from './strings';

interface ConfirmAddressDialogProps {
  order: Order;
  address: Address;
  onSaved: () => void;
  onClose: () => void;
}

function ConfirmAddressDialog({
  order,
  address,
  onSaved,
  onClose,
}: ConfirmAddressDialogProps): ReactNode {
  const t = usePaperReceiptStrings();
  const api = useApi();
  const setAddress = useOrderMutation(order.id, {
    sendRequest: () => api.setMailingAddress({ params: { orderId: order.id }, body: address }),
    isApplied: ({ paperReceipt }) => isSameAddress(paperReceipt?.address, address),
    describeSuccess: () => t('addressChanged'),
    describeConflict: () => t('changeTooLate'),
  });

  return (
    <Dialog title={t('confirmAddress')} onClose={onClose}>
      <AddressLines label={order.number} address={address} />
      <SubmitButton
        label={t('useAddress')}
        mutation={setAddress}
        onPress={() => setAddress.mutate(undefined, { onSuccess: onSaved })}
      />
    </Dialog>
  );
}

export function MailingAddressScreen({
  navigation,
  route,
}: ScreenProps<'MailingAddress'>): ReactNode {
  const { orderId } = route.params;
  const t = usePaperReceiptStrings();
  const common = useCommonStrings();
  const query = useOrder(orderId);
  const order = query.data;

  if (!order) {
    return <PlaceholderScreen title={t('address')} query={query} />;
  }

  return (
    <AddressForm
      title={t('address')}
      usage="mailing"
      initialAddress={findSeparateMailingAddress(order) ?? null}
      review={{
        buttonLabel: common('save'),
        renderDialog: (address, onSaved, onClose) => (
          <ConfirmAddressDialog
            order={order}
            address={address}
            onSaved={onSaved}
            onClose={onClose}
          />
        ),
      }}
      onSave={() => navigation.popTo('OrderDetail', { orderId })}
    />
  );
}
