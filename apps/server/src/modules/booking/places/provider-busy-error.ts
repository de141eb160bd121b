/** A map adapter rejects with this if a call timed out behind other calls in its rate limit. */
export class ProviderBusyError extends Error {
  override readonly name = 'ProviderBusyError';
}
