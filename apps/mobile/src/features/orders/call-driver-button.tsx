import type { Order } from '@coldchain/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button, IconButton, type ButtonProps } from '../../ui/button';
import { useOrderStrings } from './strings';

interface CallDriverButtonProps extends Pick<ButtonProps, 'tone' | 'variant'> {
  order: Order;
  isIconOnly?: boolean;
}

/** Renders nothing if the order has no driver. */
export function CallDriverButton({
  order,
  isIconOnly,
  ...appearance
}: CallDriverButtonProps): ReactNode {
  const t = useOrderStrings();
  if (order.driverPhone === null) return null;

  const props = {
    label: t('callDriver'),
    icon: Phone,
    onPress: (): void => void Linking.openURL(`tel:${order.driverPhone}`),
  };
  return isIconOnly ? (
    <IconButton {...props} color="primary" />
  ) : (
    <Button {...props} {...appearance} />
  );
}
