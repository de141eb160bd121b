import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import {
  DEFAULT_NAMESPACE,
  getNamespaceAccountId,
  namespacesAtom,
} from '../../api/account-storage';
import { userAccountsAtom } from '../../api/memberships';
import { useServices } from '../../api/services';
import { defaultAccountIdAtom } from '../../api/session';
import { notifications } from '../../platform/notifications/notifications';
import type { MessageLink } from '../../platform/notifications/types';
import { INBOX_LINK, useOpenMessage } from './open-message';

/** Set from a press until the screens of its account have opened it. */
const pressedLinkAtom = atom<MessageLink | null>(null);

const handlePressAtom = atom(null, (get, set, link: MessageLink | null) => {
  const namespace = link?.namespace ?? DEFAULT_NAMESPACE;
  if (!get(namespacesAtom).includes(namespace)) return;

  set(userAccountsAtom, {
    selectedAccountId: getNamespaceAccountId(namespace, get(defaultAccountIdAtom)),
  });
  set(pressedLinkAtom, { ...(link ?? INBOX_LINK), namespace });
});

/** Stays mounted through a switch, because a new listener gets the press that launched the app. */
export function NotificationPressListener(): ReactNode {
  const handlePress = useSetAtom(handlePressAtom);
  useEffect(() => notifications.addPressListener(handlePress), [handlePress]);
  return null;
}

export function useOpenPressedMessage(): void {
  const { namespace } = useServices();
  const [pressedLink, setPressedLink] = useAtom(pressedLinkAtom);
  const openMessage = useEffectEvent(useOpenMessage());

  useEffect(() => {
    if (!pressedLink || pressedLink.namespace !== namespace) return;
    setPressedLink(null);
    openMessage(pressedLink);
  }, [pressedLink, namespace, setPressedLink]);
}
