import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { LinkRow } from '../../ui/rows';
import { useDeviceStrings } from './strings';

export function DevicesLink(): ReactNode {
  const t = useDeviceStrings();
  const navigation = useAppNavigation();

  return (
    <LinkRow icon={Smartphone} label={t('title')} onPress={() => navigation.navigate('Devices')} />
  );
}
