import type { Permission } from '@coldchain/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { useCommonStrings } from '../../i18n/common-strings';
import { usePermissionText } from '../../i18n/permission-text';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { requireSignIn } from '../sign-in/require-sign-in';

interface PermissionGuardProps {
  permission: Permission;
  /** Names the action. Defaults to a general sentence about who has `permission`. */
  note?: string;
  children?: ReactNode;
}

/** Shows `children` to a role with `permission`, and tells any other role who has it. */
export function PermissionGuard({ permission, note, children }: PermissionGuardProps): ReactNode {
  const describePermission = usePermissionText();
  if (useHasPermission(permission)) return children;
  return <Banner tone="neutral" icon={Lock} title={note ?? describePermission(permission)} />;
}

/** Like `PermissionGuard`, for something that another role would not look for. */
export function IfPermitted({
  permission,
  children,
}: Omit<PermissionGuardProps, 'note'>): ReactNode {
  return useHasPermission(permission) && children;
}

/** Wraps a stack screen, which a link or a change of role can leave open to any member. */
export function requirePermission<Props extends object>(
  permission: Permission,
  ProtectedScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function PermissionScreen(props) {
    const t = useCommonStrings();
    const describePermission = usePermissionText();
    if (useHasPermission(permission)) return <ProtectedScreen {...props} />;

    return (
      <Screen title={t('appName')}>
        <EmptyState icon={Lock} title={describePermission(permission)} />
      </Screen>
    );
  };
}

/** Like `requirePermission`, for a screen that a guest cannot use. */
export function requireMember<Props extends object>(
  permission: Permission,
  ProtectedScreen: ComponentType<Props>,
): ComponentType<Props> {
  return requireSignIn(requirePermission(permission, ProtectedScreen));
}
