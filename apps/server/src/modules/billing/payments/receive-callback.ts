import { ApiError } from '@coldchain/contract';
import type { PaymentProvider } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/routes';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { getGateway } from './gateways';
import { RECONCILE_PAYMENT_JOB } from './supersede-payment';

/** A callback only triggers a query to the gateway, so repeated or reordered ones are harmless. */
async function scheduleReconciliation(
  context: Context,
  provider: PaymentProvider,
  providerRef: string,
): Promise<void> {
  const payment = await context.db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ provider, providerRef }))
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No ${provider} payment has providerRef ${providerRef}`),
    );
  await scheduleJobs(context, RECONCILE_PAYMENT_JOB, [payment.id]);
}

export async function receiveCallback(context: Context, formBody: Uint8Array): Promise<FileReply> {
  const fields = Object.fromEntries(new URLSearchParams(new TextDecoder().decode(formBody)));
  const providerRef = getGateway(context, 'alipay').verifyCallback(fields);
  if (providerRef === null)
    throw new ApiError('invalid_request', 'The callback signature is invalid');

  await scheduleReconciliation(context, 'alipay', providerRef);
  return { contentType: 'text/plain', content: 'success' };
}
