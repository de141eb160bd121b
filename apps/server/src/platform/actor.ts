interface OperationsActor {
  kind: 'operations';
  /** Absent for the key from the settings. */
  id?: string;
  /** The name of the endpoint that was called. */
  action?: string;
  reason?: string;
}

/** Who makes a change. `id` is a user's, a carrier's or a key's. Jobs and guests are `system`. */
export type Actor =
  { kind: 'member' | 'carrier'; id: string } | OperationsActor | { kind: 'system'; id?: never };

export const SYSTEM_ACTOR: Actor = { kind: 'system' };
