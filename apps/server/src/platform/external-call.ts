import { ApiError } from '@coldchain/contract';

import type { Context } from './context';
import { UnknownOutcomeError } from './unknown-outcome-error';

const EXTERNAL_CALL_TIMEOUT_MS = 8000;

/** Calls a port. A failure or a timeout is logged and rethrown as an `unavailable` error. */
export async function callExternalService<Result>(
  { log }: Context,
  serviceName: string,
  call: () => Promise<Result>,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new UnknownOutcomeError(`Timed out after ${EXTERNAL_CALL_TIMEOUT_MS} ms`)),
      EXTERNAL_CALL_TIMEOUT_MS,
    );
  });

  try {
    return await Promise.race([call(), timeout]);
  } catch (error) {
    log.warn({ err: error, serviceName }, 'External service call failed');
    throw Object.assign(new ApiError('unavailable', `${serviceName} is unavailable`), {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}
