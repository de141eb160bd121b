/** A port rejects with this when the service has refused a call in a way that no retry can change. */
export class PermanentError extends Error {
  override readonly name = 'PermanentError';
}

/** Also true for an error whose `cause` is permanent. */
export function isPermanentError(error: unknown): boolean {
  return (
    error instanceof PermanentError || (error instanceof Error && isPermanentError(error.cause))
  );
}
