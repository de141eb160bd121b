import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTerms } from '../../i18n/terms';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useStartBooking } from '../booking/start-booking';
import { useServiceDescriptions } from '../orders/service-summary';
import {
  CartonsIllustration,
  MarketIllustration,
  TruckIllustration,
} from './service-illustrations';
import { useHomeStrings } from './strings';

const LINE_ILLUSTRATIONS = { consolidated: CartonsIllustration, market: MarketIllustration };

function DedicatedCard(): ReactNode {
  const t = useHomeStrings();
  const terms = useTerms();
  const describeService = useServiceDescriptions();
  const startBooking = useStartBooking();
  const { colors } = useTheme();

  return (
    <TouchableCard
      onPress={() => startBooking('dedicated')}
      style={[styles.dedicatedCard, { backgroundColor: colors.brand }]}
    >
      <Text size="title" color="onBrand">
        {terms('dedicated')}
      </Text>
      <Row>
        <Column fill gap="md">
          <Caption color="onBrandMuted">{describeService('dedicated')}</Caption>
          <Row gap="xs">
            <Text bold color="onBrand">
              {t('getPrice')}
            </Text>
            <Icon icon={ArrowRight} color="onBrand" size={18} />
          </Row>
        </Column>
        <TruckIllustration />
      </Row>
    </TouchableCard>
  );
}

function LineCard({ serviceType }: { serviceType: keyof typeof LINE_ILLUSTRATIONS }): ReactNode {
  const terms = useTerms();
  const describeService = useServiceDescriptions();
  const startBooking = useStartBooking();
  const Illustration = LINE_ILLUSTRATIONS[serviceType];

  return (
    <TouchableCard onPress={() => startBooking(serviceType)} style={styles.lineCard}>
      <Illustration />
      <Text bold>{terms(serviceType)}</Text>
      <Caption>{describeService(serviceType)}</Caption>
    </TouchableCard>
  );
}

export function ServiceCards(): ReactNode {
  return (
    <>
      <DedicatedCard />
      <Row wrap gap="md" style={styles.lineCards}>
        <LineCard serviceType="consolidated" />
        <LineCard serviceType="market" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dedicatedCard: { gap: SPACING.xs },
  lineCards: { alignItems: 'stretch' },
  lineCard: {
    flexGrow: 1,
    flexBasis: 150,
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
});
