import { hasErrorCode, NetworkError } from '@coldchain/contract';

/** A request got no clear answer, and neither did the check of whether it took effect. */
export class UnknownOutcomeError extends Error {
  override readonly name = 'UnknownOutcomeError';
}

/** Whether the request that failed with `error` may have taken effect. */
export function mayHaveSucceeded(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    error instanceof UnknownOutcomeError ||
    hasErrorCode(error, 'unavailable', 'internal')
  );
}

/**
 * Resolves with the reply to `request`. If that is lost, `findResult` asks the server what happened,
 * and resolves with undefined if the request did not take effect.
 */
export async function resolveOutcome<Result>(
  request: Promise<Result>,
  findResult: () => Promise<Result | undefined>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!mayHaveSucceeded(error)) throw error;

    const result = await findResult().catch((cause: unknown) => {
      throw new UnknownOutcomeError('findResult failed after a lost reply', { cause });
    });
    if (result === undefined) throw error;
    return result;
  }
}
