import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useHelpStrings } from '../help/strings';
import { useMessageStrings } from '../notifications/strings';

export function SuspensionBanner({ reason }: { reason: string }): ReactNode {
  const t = useMessageStrings();
  const helpStrings = useHelpStrings();
  const navigation = useAppNavigation();

  return (
    <Banner
      tone="warning"
      icon={Ban}
      title={t('account_suspended')}
      detail={t('account_suspendedBody', { reason })}
    >
      <Button label={helpStrings('getHelp')} onPress={() => navigation.navigate('Help')} />
    </Banner>
  );
}
