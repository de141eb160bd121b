import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { useHelpStrings } from './strings';

export function OrderHelpButton({ orderId }: { orderId: string }): ReactNode {
  const t = useHelpStrings();
  const navigation = useAppNavigation();

  return (
    <IconButton
      label={t('title')}
      icon={Headset}
      color="primary"
      onPress={() => navigation.navigate('Help', { orderId })}
    />
  );
}

export function HelpLink(): ReactNode {
  const t = useHelpStrings();
  const navigation = useAppNavigation();

  return (
    <Card>
      <LinkRow icon={Headset} label={t('title')} onPress={() => navigation.navigate('Help')} />
    </Card>
  );
}
