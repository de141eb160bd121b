/** A port rejects with this when no reply arrived, so the call may or may not have taken effect. */
export class UnknownOutcomeError extends Error {
  override readonly name = 'UnknownOutcomeError';
}

/** Also true for an error whose `cause` has an unknown outcome. */
export function hasUnknownOutcome(error: unknown): boolean {
  return (
    error instanceof UnknownOutcomeError ||
    (error instanceof Error && hasUnknownOutcome(error.cause))
  );
}
