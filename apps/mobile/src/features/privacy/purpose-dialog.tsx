import { useCallback, useState, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';

const useStrings = defineStrings({
  camera: { en: 'Camera permission', zh: '相机权限使用说明' },
  cameraPurpose: {
    en: 'The app uses the camera only to photograph the goods for your claim. Without it, you can still choose photos that you have already taken.',
    zh: '仅用于在申请理赔时拍摄货物照片。不授权也可以从相册选择照片。',
  },
  location: { en: 'Location permission', zh: '位置权限使用说明' },
  locationPurpose: {
    en: 'The app reads your location once to fill in the pickup address, and Baidu Maps turns it into a street address. Without it, you can still search for the address.',
    zh: '用于获取一次当前位置，并通过百度地图转换为装货地址。不授权也可以手动搜索地址。',
  },
  notifications: { en: 'Notification permission', zh: '通知权限使用说明' },
  notificationsPurpose: {
    en: 'The app uses notifications for temperature alerts and order updates, never for advertising. Without them, you see these only inside the app.',
    zh: '用于向您发送温度告警和运单动态，不会用于广告。不授权则只能在应用内查看这些消息。',
  },
  continue: { en: 'Continue', zh: '继续' },
  notNow: { en: 'Not now', zh: '暂不授权' },
});

interface PurposeDialog {
  /** Opens the dialog. Resolves to whether the user goes on to the system's prompt. */
  confirmPurpose: () => Promise<boolean>;
  purposeDialog: ReactNode;
}

/** States what `permission` is for, ahead of the system's prompt. */
export function usePurposeDialog(
  permission: 'camera' | 'location' | 'notifications',
): PurposeDialog {
  const t = useStrings();
  const [request, setRequest] = useState<{ resolve: (isConfirmed: boolean) => void }>();
  const confirmPurpose = useCallback(
    () => new Promise<boolean>((resolve) => setRequest({ resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  // The app asks about notifications once, so a stray tap must not turn off the alerts.
  const onClose = permission === 'notifications' ? undefined : (): void => resolveRequest(false);
  const purposeDialog = request && (
    <Dialog title={t(permission)} onClose={onClose}>
      <Text color="neutral">{t(`${permission}Purpose`)}</Text>
      <Button label={t('continue')} onPress={() => resolveRequest(true)} />
      <Button variant="plain" label={t('notNow')} onPress={() => resolveRequest(false)} />
    </Dialog>
  );
  return { confirmPurpose, purposeDialog };
}
