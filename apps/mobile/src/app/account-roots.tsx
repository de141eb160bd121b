import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { namespaceAtom, namespacesAtom } from '../api/account-storage';
import { useIsSignedIn } from '../api/session';
import { useRoleChange } from '../features/colleagues/role-change';
import { useReportUnreadCount } from '../features/colleagues/unread-counts';
import { useMessageNotifications } from '../features/notifications/message-notifier';
import { NotificationPressListener } from '../features/notifications/notification-press';
import { AccountScopeProvider, type GetAccountScope } from './account-scope';
import { AppRoot } from './app-root';
import { AppBoundary, SilentBoundary } from './error-boundaries';
import { useAccountSocket } from './live-updates';

/** An account that is not on screen still notifies of its messages. */
function BackgroundAccount(): ReactNode {
  useAccountSocket();
  useMessageNotifications();
  useReportUnreadCount();
  useRoleChange();
  return null;
}

/** A switch remounts every screen, so that no state carries over to the other account. */
export function AccountRoots({ getScope }: { getScope: GetAccountScope }): ReactNode {
  const currentNamespace = useAtomValue(namespaceAtom);
  const otherNamespaces = useAtomValue(namespacesAtom).filter(
    (namespace) => namespace !== currentNamespace,
  );
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <AccountScopeProvider key={currentNamespace} scope={getScope(currentNamespace)}>
        <AppBoundary>
          <AppRoot />
        </AppBoundary>
      </AccountScopeProvider>
      {otherNamespaces.map((namespace) => (
        <AccountScopeProvider key={namespace} scope={getScope(namespace)}>
          <SilentBoundary>
            <BackgroundAccount />
          </SilentBoundary>
        </AccountScopeProvider>
      ))}
      <SilentBoundary>{isSignedIn && <NotificationPressListener />}</SilentBoundary>
    </>
  );
}
