import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import type { LeasedJobContext } from '../../../platform/jobs/leased-jobs';
import { hasUnknownOutcome } from '../../../platform/unknown-outcome-error';

/** An SMS or a call that is stored as `sending`. */
interface Attempt<ProviderRef> {
  serviceName: string;
  sendRequest: () => Promise<ProviderRef>;
  recordAcceptance: (transaction: Context, providerRef: ProviderRef) => Promise<void>;
  recordRefusal: (transaction: Context, error: unknown) => Promise<void>;
}

/** Rethrows the provider's error. If the outcome is unknown, `attempt` stays `sending`. */
export async function submitAttempt<ProviderRef>(
  context: LeasedJobContext,
  attempt: Attempt<ProviderRef>,
): Promise<void> {
  const { serviceName, sendRequest, recordAcceptance, recordRefusal } = attempt;
  const providerRef = await callExternalService(context, serviceName, sendRequest).catch(
    async (error: unknown) => {
      if (!hasUnknownOutcome(error)) {
        await context.runTransaction((transaction) => recordRefusal(transaction, error));
      }
      throw error;
    },
  );
  await context.runTransaction((transaction) => recordAcceptance(transaction, providerRef));
}
