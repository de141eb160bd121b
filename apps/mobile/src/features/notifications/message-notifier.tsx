import type { Message } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLiveEvents } from '../../api/services';
import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const useStrings = defineStrings({ temperatureAlert: { en: 'Temperature alert', zh: '温度报警' } });

/** Shows the latest temperature alert until it is pressed. */
export function MessageNotifier(): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const [message, setMessage] = useState<Message>();

  useLiveEvents((event) => {
    if (event.type === 'message' && event.message.type === 'temperature_alert')
      setMessage(event.message);
  });
  if (!message) return null;

  const openOrder = (): void => {
    setMessage(undefined);
    navigation.navigate('OrderDetail', { orderId: message.orderId });
  };

  return (
    <Touchable onPress={openOrder} style={styles.banner}>
      <Banner tone="danger" title={t('temperatureAlert')} detail={message.orderNumber} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
