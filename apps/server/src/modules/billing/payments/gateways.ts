import { ApiError } from '@coldchain/contract';
import { PAYMENT_PROVIDERS, type PaymentProvider } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import type { PaymentGateway } from '../../../ports';

export function listPaymentProviders({ paymentGateways, settings }: Context): PaymentProvider[] {
  return PAYMENT_PROVIDERS.filter((provider) =>
    provider === 'bank_transfer' ? settings.bankAccount : paymentGateways[provider],
  );
}

export function createNotConfiguredError(provider: PaymentProvider): ApiError {
  return new ApiError('conflict', `Payment provider ${provider} is not configured`);
}

export function getGateway(
  { paymentGateways }: Context,
  provider: PaymentProvider,
): PaymentGateway {
  const gateway = paymentGateways[provider];
  if (!gateway) throw createNotConfiguredError(provider);
  return gateway;
}

/** A failure or a timeout of `call` is an `unavailable` error. */
export async function callGateway<Result>(
  context: Context,
  provider: PaymentProvider,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  const gateway = getGateway(context, provider);
  return callExternalService(context, 'The payment gateway', () => call(gateway));
}
