import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { notifications } from '../../platform/notifications/notifications';
import { deviceStorage } from '../../platform/storage';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { usePurposeDialog } from '../privacy/purpose-dialog';

const PERMISSION_KEY = ['notification-permission'];

const WAS_ASKED_STORAGE_KEY = 'notification-permission-asked-v1';

const useStrings = defineStrings({
  denied: { en: 'This phone blocks notifications from the app', zh: '手机系统已关闭本应用的通知' },
  undetermined: { en: 'Notifications are off on this phone', zh: '本机尚未开启通知' },
  openSettings: { en: 'Open settings', zh: '去设置' },
  turnOn: { en: 'Turn on notifications', zh: '开启通知' },
});

function usePermissionRequest(): {
  requestPermission: () => Promise<void>;
  purposeDialog: ReactNode;
} {
  const queryClient = useQueryClient();
  const { confirmPurpose, purposeDialog } = usePurposeDialog('notifications');

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission(confirmPurpose);
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  }
  return { requestPermission, purposeDialog };
}

/** Asks once per installation. After a refusal, only `PermissionBanner` offers it again. */
export function PermissionPrompt(): ReactNode {
  const { requestPermission, purposeDialog } = usePermissionRequest();

  const requestPermissionOnce = useEffectEvent(() => {
    if (deviceStorage.getItem(WAS_ASKED_STORAGE_KEY) !== null) return;
    void requestPermission().then(() => deviceStorage.setItem(WAS_ASKED_STORAGE_KEY, 'true'));
  });
  useEffect(() => requestPermissionOnce(), []);

  return purposeDialog;
}

/** Checks again whenever the app returns to the foreground, such as from the system settings. */
export function PermissionBanner(): ReactNode {
  const t = useStrings();
  const { requestPermission, purposeDialog } = usePermissionRequest();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  if (status === undefined || status === 'granted') return null;

  return (
    <>
      <Banner tone="warning" title={t(status)}>
        {status === 'denied' ? (
          <Button
            label={t('openSettings')}
            onPress={() => void notifications.openSystemSettings()}
          />
        ) : (
          <Button label={t('turnOn')} onPress={() => void requestPermission()} />
        )}
      </Banner>
      {purposeDialog}
    </>
  );
}
