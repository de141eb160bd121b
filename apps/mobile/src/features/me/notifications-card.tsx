import type { AlertSettings } from '@coldchain/contract';
import { NOTIFICATION_TOPICS } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { notifications } from '../../platform/notifications/notifications';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SettingSwitch } from './setting-switch';
import { useMeStrings } from './strings';

/** Checks again whenever the app returns to the foreground, such as from the system settings. */
function PermissionBanner(): ReactNode {
  const t = useMeStrings();
  const { data: isDenied } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.isPermissionDenied(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  if (!isDenied) return null;

  return (
    <Banner tone="warning" title={t('permissionDenied')}>
      <Button label={t('openSettings')} onPress={() => void notifications.openSystemSettings()} />
    </Banner>
  );
}

export function NotificationsCard({ settings }: { settings: AlertSettings }): ReactNode {
  const t = useMeStrings();

  return (
    <Card title={t('notifications')}>
      <PermissionBanner />
      <Column>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SettingSwitch
            key={topic}
            settings={settings}
            name={`${topic}Enabled`}
            label={t(topic)}
          />
        ))}
      </Column>
      <Caption>{t('notificationsHint')}</Caption>
    </Card>
  );
}
