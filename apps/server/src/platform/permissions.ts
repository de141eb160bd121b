import { ACCOUNT_HEADER, ApiError } from '@coldchain/contract';
import { hasPermission, type Permission, type Role } from '@coldchain/domain';

export function assertPermission({ role }: { role: Role }, permission: Permission): void {
  if (hasPermission(role, permission)) return;
  throw new ApiError('forbidden', `The role ${role} lacks the permission ${permission}`, {
    permission,
  });
}

export function createNotAMemberError(): ApiError {
  return new ApiError(
    'not_a_member',
    `The user is not a member of the account in ${ACCOUNT_HEADER}`,
  );
}
