import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import type { ScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AddressForm } from '../addresses/address-form';
import { isSameAddress } from '../addresses/compare-address';
import { useOrder, useOrderMutation } from '../orders/queries';
import { findSeparateMailingAddress } from './mailing-address';
import { usePaperReceiptStrings } from './strings';

export function MailingAddressScreen({
  navigation,
  route,
}: ScreenProps<'MailingAddress'>): ReactNode {
  const { orderId } = route.params;
  const t = usePaperReceiptStrings();
  const api = useApi();
  const query = useOrder(orderId);
  const setAddress = useOrderMutation(orderId, {
    sendRequest: (body: Address) => api.setMailingAddress({ params: { orderId }, body }),
    isApplied: ({ paperReceipt }, address) => isSameAddress(paperReceipt?.address, address),
    describeSuccess: () => t('addressChanged'),
    describeConflict: () => t('changeTooLate'),
  });

  if (!query.data) {
    return (
      <Screen title={t('address')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  return (
    <AddressForm
      title={t('address')}
      usage="mailing"
      initialAddress={findSeparateMailingAddress(query.data) ?? null}
      mutation={setAddress}
      onSave={() => navigation.popTo('OrderDetail', { orderId })}
    />
  );
}
