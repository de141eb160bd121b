export const ROLES = ['owner', 'dispatcher', 'finance'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  /** Acts on the user herself, whichever account the request names. */
  self: ROLES,
  /** Reads the account's orders, and changes only the member's own state. */
  view: ROLES,
  /** Books, changes, acknowledges and claims. */
  dispatch: ['owner', 'dispatcher'],
  /** Pays, handles invoices and statements, and says where money is sent. */
  billing: ['owner', 'finance'],
  /** Changes the account's members and settings. */
  manage: ['owner'],
} as const;
export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function listPermittedRoles(permission: Permission): readonly Role[] {
  return ROLES_BY_PERMISSION[permission];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return listPermittedRoles(permission).includes(role);
}
