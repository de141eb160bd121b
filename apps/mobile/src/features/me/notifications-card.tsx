import type { AlertSettings } from '@coldchain/contract';
import { NOTIFICATION_TOPICS } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { PermissionBanner } from '../notifications/permission';
import { SettingSwitch } from './setting-switch';
import { useMeStrings } from './strings';

export function NotificationsCard({ settings }: { settings: AlertSettings }): ReactNode {
  const t = useMeStrings();
  const canDispatch = useHasPermission('dispatch');
  const canBill = useHasPermission('billing');
  const topics = NOTIFICATION_TOPICS.filter((topic) =>
    topic === 'invoices' ? canBill : canDispatch,
  );

  return (
    <Card title={t('notifications')}>
      <PermissionBanner />
      <Column>
        {topics.map((topic) => (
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
