import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Caption } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatUnreadCount, useUnreadCount } from './queries';
import { useMessageStrings } from './strings';

function SignedInInboxButton(): ReactNode {
  const t = useMessageStrings();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();
  const countText = formatUnreadCount(unreadCount);

  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('inboxWithUnread', { unreadCount: countText }) : t('inbox')}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon icon={Bell} color="text" size={22} />
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Caption bold centered color="onTone" maxFontSizeMultiplier={1.2}>
            {countText}
          </Caption>
        </View>
      )}
    </Touchable>
  );
}

/** Renders nothing for a guest. */
export function InboxButton(): ReactNode {
  return useIsSignedIn() ? <SignedInInboxButton /> : null;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginRight: SPACING.xs },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
