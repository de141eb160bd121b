import type { Permission } from '@coldchain/domain';

import { defineStrings } from './define-strings';

const ANY_MEMBER = { en: 'Your role cannot do this', zh: '您的角色无此权限' };

const useStrings = defineStrings({
  self: ANY_MEMBER,
  view: ANY_MEMBER,
  dispatch: { en: 'Only an owner or a dispatcher can do this', zh: '仅管理员或调度可操作' },
  billing: { en: 'Only an owner or finance can do this', zh: '仅管理员或财务可操作' },
  manage: { en: 'Only an owner can do this', zh: '仅管理员可操作' },
});

/** Returns a function that says which roles have a permission. */
export function usePermissionText(): (permission: Permission) => string {
  const t = useStrings();
  return (permission) => t([permission, 'view']);
}
