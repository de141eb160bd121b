import { SECOND } from '@coldchain/domain';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { LocalNotification } from './types';

const DISMISS_TIMEOUT_MS = 6 * SECOND;

const useStrings = defineStrings({
  notification: { en: 'Notification', zh: '通知' },
  dismiss: { en: 'Dismiss', zh: '忽略' },
});

interface NotificationBannerProps {
  notification: LocalNotification;
  onPress: () => void;
  onDismiss: () => void;
}

/** Takes its own space above the screen, so it covers no control. Only an urgent one persists. */
export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactNode {
  const { title, body, isUrgent } = notification;
  const t = useStrings();
  const { colors } = useTheme();
  const color = isUrgent ? 'onTone' : 'onBrand';
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (notification.isUrgent) return;
    const timer = setTimeout(() => handleTimeout(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return (
    <Row
      role={isUrgent ? 'alert' : 'status'}
      aria-label={t('notification')}
      style={[styles.banner, { backgroundColor: isUrgent ? colors.danger : colors.brand }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <Row gap="md">
          <Icon icon={isUrgent ? TriangleAlert : Bell} color={color} />
          <Column fill>
            <Text bold color={color}>
              {title}
            </Text>
            <Caption color={color}>{body}</Caption>
          </Column>
        </Row>
      </Touchable>
      <IconButton label={t('dismiss')} icon={X} color={color} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: SPACING.xs },
  content: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
});
