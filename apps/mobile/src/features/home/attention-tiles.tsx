import { ATTENTION_FILTERS, type AttentionFilter } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { StaleDataBanner } from '../../ui/query-view';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOrderListStrings } from '../order-list/strings';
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

function AttentionTile({
  filter,
  orderCount,
}: {
  filter: AttentionFilter;
  orderCount: number;
}): ReactNode {
  const t = useOrderListStrings();
  const navigation = useAppNavigation();
  const { tints } = useTheme();
  const { tone, icon } = APPEARANCES[filter];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Orders', params: { attention: filter } })
      }
      style={[styles.tile, { backgroundColor: tints[tone] }]}
    >
      <Row spread>
        <Text size="title" color={tone}>
          {formatNumber(orderCount)}
        </Text>
        <Icon icon={icon} color={tone} size={18} />
      </Row>
      <Caption bold color={tone}>
        {t(filter)}
      </Caption>
    </Touchable>
  );
}

/** One tile per attention filter that has orders. */
export function AttentionTiles(): ReactNode {
  const t = useHomeStrings();
  const listStrings = useOrderListStrings();
  const query = useOrderOverview();
  if (!query.data) return null;

  const { counts } = query.data;
  const filters = ATTENTION_FILTERS.filter((filter) => counts[filter] > 0);
  return (
    <>
      <StaleDataBanner query={query} offlineNote={listStrings('partial')} />
      {filters.length > 0 && (
        <Row role="group" aria-label={t('attention')} wrap>
          {filters.map((filter) => (
            <AttentionTile key={filter} filter={filter} orderCount={counts[filter]} />
          ))}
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
