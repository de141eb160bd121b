/** Who makes a change. `id` is a user's or a carrier's. Jobs and guests' requests are `system`. */
export type Actor =
  { kind: 'member' | 'carrier'; id: string } | { kind: 'operations' | 'system'; id?: never };

export const SYSTEM_ACTOR: Actor = { kind: 'system' };
