import { ApiError } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/routes';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { RECONCILE_PAYMENT_JOB } from './supersede-payment';

/** A callback only triggers a query to the gateway, so repeated or reordered ones are harmless. */
export async function receiveCallback(context: Context, formBody: Uint8Array): Promise<FileReply> {
  const fields = Object.fromEntries(new URLSearchParams(new TextDecoder().decode(formBody)));
  const providerRef = context.paymentGateway.verifyCallback(fields);
  if (providerRef === null)
    throw new ApiError('invalid_request', 'The callback signature is invalid');

  const payment = await context.db
    .selectFrom('payments')
    .select('id')
    .where('providerRef', '=', providerRef)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No payment has providerRef ${providerRef}`),
    );

  await scheduleJobs(context, RECONCILE_PAYMENT_JOB, [payment.id]);
  return { contentType: 'text/plain', content: 'success' };
}
