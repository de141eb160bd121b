import { hasPermission, MINUTE, NEXT_RECIPIENT_DELAY } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { Banner } from '../../ui/banner';
import { Caption } from '../../ui/text';
import { useMemberNames } from '../colleagues/member-names';
import { useMeStrings } from './strings';

/** Says who gets the texts, unless that is just the member herself. */
export function SmsRoutingNote({ smsEnabled }: { smsEnabled: boolean }): ReactNode {
  const t = useMeStrings();
  const isOwner = useHasPermission('manage');
  const dispatchingMembers = useMemberNames().filter(
    ({ role }) => role && hasPermission(role, 'dispatch'),
  );

  if (dispatchingMembers.length <= 1) {
    return !smsEnabled && <Banner tone="warning" title={t('smsOffWarning')} />;
  }
  if (!smsEnabled)
    return <Banner tone="warning" title={t(isOwner ? 'smsOffOwner' : 'smsOffDispatcher')} />;
  return <Caption>{t('smsRouting', { minutes: NEXT_RECIPIENT_DELAY / MINUTE })}</Caption>;
}
