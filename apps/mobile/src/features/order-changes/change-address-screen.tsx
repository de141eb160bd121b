import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useErrorStrings } from '../../i18n/error-text';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AddressForm } from '../addresses/address-form';
import { useOrder } from '../orders/queries';
import { useChangeText } from './change-text';
import { findAddress } from './find-address';
import { ProposeAddressDialog } from './propose-address-dialog';
import { useChangeStrings } from './strings';

export function ChangeAddressScreen({
  navigation,
  route,
}: ScreenProps<'ChangeAddress'>): ReactNode {
  const { orderId, slot } = route.params;
  const t = useChangeStrings();
  const errorStrings = useErrorStrings();
  const { formatTarget } = useChangeText();
  const query = useOrder(orderId);
  const order = query.data;
  const stopSeq = slot === 'pickup' ? null : Number(slot);
  const currentAddress = order && findAddress(order, stopSeq);

  if (!currentAddress) {
    return (
      <Screen title={t('changeAddress')}>
        <QueryView query={query}>
          {() => <EmptyState icon={SearchX} title={errorStrings('not_found')} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <AddressForm
      title={t('actionOn', { action: t('changeAddress'), target: formatTarget(order, stopSeq) })}
      usage={stopSeq === null ? 'pickup' : 'dropoff'}
      initialAddress={currentAddress}
      marketsOnly={order.serviceType === 'market'}
      review={{
        buttonLabel: t('seePrice'),
        renderDialog: (address, onConfirmed, onClose) => (
          <ProposeAddressDialog
            order={order}
            newAddress={{ stopSeq, address }}
            onProposed={onConfirmed}
            onClose={onClose}
          />
        ),
      }}
      onSave={() => navigation.popTo('OrderDetail', { orderId })}
    />
  );
}
