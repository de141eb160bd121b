import { ApiError } from '@coldchain/contract';
import type { PaymentProvider } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { RequestOrigin } from '../../../platform/http/routes';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { getGateway } from './gateways';
import { getPaymentByRef } from './payment-rows';
import { RECONCILE_PAYMENT_JOB } from './supersede-payment';

/** A callback only triggers a query to the gateway, so repeated or reordered ones are harmless. */
export async function receiveCallback(
  context: Context,
  provider: PaymentProvider,
  { headers, body }: RequestOrigin & { body: Uint8Array },
): Promise<void> {
  const callback = { headers, body: new TextDecoder().decode(body) };
  const providerRef = getGateway(context, provider).verifyCallback(callback);
  if (providerRef === null)
    throw new ApiError('invalid_request', 'The callback signature is invalid');

  const payment = await getPaymentByRef(context, provider, providerRef);
  await scheduleJobs(context, RECONCILE_PAYMENT_JOB, [payment.id]);
}
