import type { AmountDue } from '@coldchain/contract';
import { ATTENTION_FILTERS, formatYuan } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import sortBy from 'lodash/sortBy';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { StaleDataBanner } from '../../ui/query-view';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING, useTheme, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOrderListStrings } from '../order-list/strings';
import { useAmountDue } from '../payments/queries';
import { usePaymentStrings } from '../payments/strings';
import { useOrderOverview } from './queries';
import { useHomeStrings } from './strings';

const APPEARANCES = {
  alerts: { tone: 'danger', icon: TriangleAlert },
  noShow: { tone: 'warning', icon: ClockAlert },
  weightChanges: { tone: 'warning', icon: Weight },
  unmatched: { tone: 'warning', icon: Hourglass },
  deliveryExceptions: { tone: 'danger', icon: PackageX },
  claims: { tone: 'primary', icon: ShieldCheck },
  unpaid: { tone: 'warning', icon: Wallet },
} as const;

const TONES_BY_SEVERITY: Tone[] = ['danger', 'warning', 'primary'];

interface TileProps {
  value: string;
  label: string;
  tone: Tone;
  icon: LucideIcon;
  onPress: () => void;
}

function Tile({ value, label, tone, icon, onPress }: TileProps): ReactNode {
  const { tints } = useTheme();

  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tints[tone] }]}>
      <Row spread>
        <Text size="title" color={tone}>
          {value}
        </Text>
        <Icon icon={icon} color={tone} size={18} />
      </Row>
      <Caption bold color={tone}>
        {label}
      </Caption>
    </Touchable>
  );
}

function AmountDueTile({ orderCount, amountFen, pendingTransferFen }: AmountDue): ReactNode {
  const t = usePaymentStrings();
  const navigation = useAppNavigation();
  const action = t(amountFen === pendingTransferFen ? 'awaitingTransfer' : 'payNow');

  return (
    <Tile
      value={formatYuan(amountFen)}
      label={`${action} · ${t('orderCount', { count: orderCount })}`}
      tone="warning"
      icon={ChevronRight}
      onPress={() => navigation.navigate('UnpaidOrders')}
    />
  );
}

/** One tile per attention filter that has orders. If the user can pay now, `unpaid` opens the payment. */
export function AttentionTiles(): ReactNode {
  const t = useHomeStrings();
  const listStrings = useOrderListStrings();
  const navigation = useAppNavigation();
  const query = useOrderOverview();
  const amountDue = useAmountDue();
  const isOnline = useIsOnline();
  if (!query.data) return null;

  const { counts } = query.data;
  const filters = sortBy(
    ATTENTION_FILTERS.filter((filter) => counts[filter] > 0),
    (filter) => TONES_BY_SEVERITY.indexOf(APPEARANCES[filter].tone),
  );
  return (
    <>
      <StaleDataBanner query={query} offlineNote={listStrings('partial')} />
      {filters.length > 0 && (
        <Row role="group" aria-label={t('attention')} wrap>
          {filters.map((filter) =>
            filter === 'unpaid' && amountDue && isOnline ? (
              <AmountDueTile key={filter} {...amountDue} />
            ) : (
              <Tile
                key={filter}
                {...APPEARANCES[filter]}
                value={formatNumber(counts[filter])}
                label={listStrings(filter)}
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'Orders', params: { attention: filter } })
                }
              />
            ),
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 80,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
