import { PAYMENT_PROVIDERS, type PaymentProvider } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { isWechatPaySupported } from '../../platform/checkout';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { ChipGrid } from '../../ui/chip-grid';
import { ValueRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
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

function isProviderSupported(provider: PaymentProvider): boolean {
  return provider !== 'wechat_pay' || isWechatPaySupported();
}

/** The last choice on this device, as long as it can still be chosen. */
export function useSelectedProvider(): PaymentProvider {
  const chosenProvider = useAtomValue(chosenProviderAtom);
  const providers = useOfferedProviders().filter(isProviderSupported);
  return providers.includes(chosenProvider) ? chosenProvider : DEFAULT_PROVIDER;
}

export function ProviderPicker(): ReactNode {
  const t = usePaymentStrings();
  const [providers, unsupportedProviders] = partition(useOfferedProviders(), isProviderSupported);
  const selectedProvider = useSelectedProvider();
  const setChosenProvider = useSetAtom(chosenProviderAtom);

  return (
    <>
      {providers.length > 1 ? (
        <ChipGrid
          label={t('method')}
          options={providers.map((provider) => ({ value: provider, label: t(provider) }))}
          value={selectedProvider}
          onChange={setChosenProvider}
        />
      ) : (
        <ValueRow label={t('method')} value={t(selectedProvider)} />
      )}
      {unsupportedProviders.includes('wechat_pay') && (
        <Caption>{t('wechatPayUnsupported')}</Caption>
      )}
    </>
  );
}
