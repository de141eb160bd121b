import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useHelpStrings } from '../help/strings';
import { useProfile } from '../me/queries';
import { useMessageStrings } from '../notifications/strings';

/** Renders nothing unless operations have suspended the account. */
export function SuspensionBanner(): ReactNode {
  const t = useMessageStrings();
  const helpStrings = useHelpStrings();
  const navigation = useAppNavigation();
  const suspension = useProfile().data?.suspension;
  if (!suspension) return null;

  return (
    <Banner
      tone="warning"
      icon={Ban}
      title={t('account_suspended')}
      detail={t('account_suspendedBody', { reason: suspension.reason })}
    >
      <Button label={helpStrings('getHelp')} onPress={() => navigation.navigate('Help')} />
    </Banner>
  );
}
