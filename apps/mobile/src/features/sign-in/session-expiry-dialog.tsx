import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { expiryNoticeAtom } from './session-expiry';

const useStrings = defineStrings({
  title: { en: 'Your session has expired', zh: '登录已过期' },
  message: { en: 'Sign in again to see your orders.', zh: '重新登录后即可查看运单。' },
  inputKept: {
    en: 'What you entered for your order is kept. Sign in with the same number to get it back.',
    zh: '已填写的下单内容已保留，用同一手机号登录即可恢复。',
  },
  signIn: { en: 'Sign in again', zh: '重新登录' },
});

/** Renders nothing unless the session has just expired. */
export function SessionExpiryDialog(): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const [notice, setNotice] = useAtom(expiryNoticeAtom);
  if (!notice) return null;

  function openSignIn(): void {
    setNotice(null);
    navigation.navigate('SignIn', { returnTo: 'previous' });
  }

  return (
    <Dialog title={t('title')} onClose={() => setNotice(null)}>
      <Text color="neutral">{t(notice.hasInput ? 'inputKept' : 'message')}</Text>
      <Button label={t('signIn')} onPress={openSignIn} />
    </Dialog>
  );
}
