import { PAYMENT_PROVIDERS, type PaymentProvider } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import intersection from 'lodash/intersection';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { ChipGroup } from '../../ui/chip-group';
import { ValueRow } from '../../ui/rows';
import { usePaymentStrings } from './strings';

const DEFAULT_PROVIDER = 'alipay';

const chosenProviderAtom = createStoredAtom<PaymentProvider>(
  deviceStorage,
  'payment-provider-v1',
  DEFAULT_PROVIDER,
);

/** Leaves out a provider that only a newer app knows. */
function useOfferedProviders(): PaymentProvider[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['paymentProviders'],
    queryFn: () => api.listPaymentProviders(),
  });
  return data ? intersection(data, PAYMENT_PROVIDERS) : [DEFAULT_PROVIDER];
}

/** The last choice on this device, as long as the server offers it. */
export function useSelectedProvider(): PaymentProvider {
  const chosenProvider = useAtomValue(chosenProviderAtom);
  return useOfferedProviders().includes(chosenProvider) ? chosenProvider : DEFAULT_PROVIDER;
}

export function ProviderPicker(): ReactNode {
  const t = usePaymentStrings();
  const providers = useOfferedProviders();
  const selectedProvider = useSelectedProvider();
  const setChosenProvider = useSetAtom(chosenProviderAtom);
  if (providers.length < 2) return <ValueRow label={t('method')} value={t(selectedProvider)} />;

  return (
    <ChipGroup
      label={t('method')}
      options={providers.map((provider) => ({ value: provider, label: t(provider) }))}
      value={selectedProvider}
      onChange={setChosenProvider}
    />
  );
}
