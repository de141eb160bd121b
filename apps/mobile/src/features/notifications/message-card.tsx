import type { Message, MessageType } from '@coldchain/contract';
import compact from 'lodash/compact';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/format';
import { IconButton } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING, useTheme, type Tone } from '../../ui/theme';
import { getTitleKeys, useMessageText } from './message-text';
import { useMessageStrings } from './strings';

const ICONS: Record<MessageType, { icon: LucideIcon; color: Tone }> = {
  matched: { icon: Truck, color: 'primary' },
  unmatched: { icon: Clock, color: 'warning' },
  no_show: { icon: ClockAlert, color: 'warning' },
  arrival_at_risk: { icon: ClockAlert, color: 'warning' },
  departure_wait: { icon: ClockAlert, color: 'warning' },
  released: { icon: Truck, color: 'warning' },
  rematched: { icon: Truck, color: 'warning' },
  cancelled: { icon: CircleX, color: 'warning' },
  colleague_cancelled: { icon: CircleX, color: 'warning' },
  address_accepted: { icon: MapPin, color: 'success' },
  address_declined: { icon: MapPin, color: 'warning' },
  address_lapsed: { icon: MapPin, color: 'warning' },
  weight_proposed: { icon: Weight, color: 'warning' },
  weight_withdrawn: { icon: Weight, color: 'primary' },
  transferred: { icon: Truck, color: 'warning' },
  driver_changed: { icon: Truck, color: 'primary' },
  closed: { icon: CircleX, color: 'warning' },
  temperature_alert: { icon: Thermometer, color: 'danger' },
  unloaded: { icon: PackageOpen, color: 'primary' },
  delivery_exception: { icon: PackageX, color: 'danger' },
  paper_receipt_mailed: { icon: Mail, color: 'primary' },
  invoice_issued: { icon: FileCheck, color: 'success' },
  invoice_rejected: { icon: FileX, color: 'warning' },
  invoice_reversed: { icon: Undo2, color: 'warning' },
  invoice_reversal_refused: { icon: FileX, color: 'warning' },
  invoice_email_failed: { icon: Mail, color: 'warning' },
  price_adjusted: { icon: JapaneseYen, color: 'primary' },
  payment_reminder: { icon: Wallet, color: 'warning' },
  booking_paused: { icon: CirclePause, color: 'warning' },
  claim_updated: { icon: ShieldCheck, color: 'primary' },
  bank_transfer_confirmed: { icon: Landmark, color: 'success' },
  bank_transfer_rejected: { icon: Landmark, color: 'warning' },
  refunded: { icon: Undo2, color: 'primary' },
  coupon_granted: { icon: Ticket, color: 'primary' },
  account_suspended: { icon: Ban, color: 'warning' },
  account_reinstated: { icon: UserCheck, color: 'success' },
};

interface MessageCardProps {
  message: Message;
  onOpen: () => void;
  onMarkRead: () => void;
}

export function MessageCard({ message, onOpen, onMarkRead }: MessageCardProps): ReactNode {
  const t = useMessageStrings();
  const describeMessage = useMessageText();
  const { formatDateTime } = useFormat();
  const { colors } = useTheme();
  const isUnread = message.readAt === null;

  return (
    <View>
      <TouchableCard onPress={onOpen} style={styles.card}>
        <Row style={styles.titleRow}>
          {message.type in ICONS ? <Icon {...ICONS[message.type]} /> : <Icon icon={Bell} />}
          <Text bold={isUnread}>{t(getTitleKeys(message))}</Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('unread')}
              style={[styles.unreadMark, { backgroundColor: colors.primary }]}
            />
          )}
        </Row>
        <Text color={isUnread ? 'text' : 'neutral'}>{describeMessage(message)}</Text>
        <Caption>
          {compact([message.orderNumber, formatDateTime(message.createdAt)]).join(' · ')}
        </Caption>
      </TouchableCard>
      {isUnread && (
        <IconButton
          label={t('markRead')}
          icon={MailOpen}
          color="primary"
          onPress={onMarkRead}
          style={styles.markReadButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { paddingRight: SPACING.xxl },
  unreadMark: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
  markReadButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
