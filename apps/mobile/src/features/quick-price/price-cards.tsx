import {
  formatYuan,
  type QuickPrice,
  type ServiceType,
  type UnavailableService,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card, TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Divider } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useFreightBasisStrings } from '../orders/freight-basis';
import { SERVICE_ICONS } from '../orders/service-summary';
import { useOrderStrings } from '../orders/strings';
import { useDayLabel } from '../orders/window-text';
import { useTimetableStrings } from '../timetable/strings';
import { DECIMALS_LENGTH } from './card-layout';
import type { TextSize } from './text-size';

/** Keeps the height of an empty line, so that the rows of adjacent cards stay aligned. */
const NON_BREAKING_SPACE = '\u00a0';

const useStrings = defineStrings({
  cheapest: { en: 'Cheapest', zh: '最省' },
  fastest: { en: 'Fastest', zh: '最快' },
  cheapestAndFastest: { en: 'Best overall', zh: '最省 · 最快' },
  arrival: { en: 'Est. arrival', zh: '预计送达' },
  pickup: { en: 'Pickup', zh: '提货时间' },
  now: { en: 'Now', zh: '立即提货' },
  vehicle: { en: 'Whole truck', zh: '整车直达' },
  book: { en: 'Book', zh: '去下单' },

  no_pickup: { en: 'Does not pick up in {{city}}', zh: '暂未在{{city}}开通提货' },
  no_delivery: { en: 'Does not deliver to {{city}}', zh: '暂不能送达{{city}}' },
  no_market: { en: '{{city}} has no listed market', zh: '{{city}}暂无名录内的市场' },
  single_market: { en: '{{city}} has only one listed market', zh: '{{city}}只有一个名录内的市场' },
  no_departure: {
    en: 'No departure is scheduled from {{city}}',
    zh: '{{city}}近期没有该线路的班次',
  },
});

interface ServiceHeaderProps {
  serviceType: ServiceType;
  color: 'primary' | 'neutral';
}

function ServiceHeader({ serviceType, color }: ServiceHeaderProps): ReactNode {
  const terms = useTerms();

  return (
    <Column gap="xs" style={styles.header}>
      <Icon icon={SERVICE_ICONS[serviceType]} color={color} />
      <Caption centered color={color}>
        {terms(serviceType).replace(' ', '\n')}
      </Caption>
    </Column>
  );
}

function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Caption centered>{label}</Caption>
      <Caption centered color="text">
        {value}
      </Caption>
    </Column>
  );
}

function ServiceTimes({ arrival, departure }: QuickPrice): ReactNode {
  const t = useStrings();
  const timetableStrings = useTimetableStrings();
  const { formatWeekday } = useFormat();
  const formatDayLabel = useDayLabel();

  return (
    <>
      {arrival && (
        <Column>
          <Caption centered>{t('arrival')}</Caption>
          <Caption bold centered color="text">
            {formatDayLabel(arrival.to)}
          </Caption>
          <Caption bold centered color="text">
            {`${formatWeekday(arrival.to)} ${formatClockTime(arrival.to)}`}
          </Caption>
        </Column>
      )}
      {departure ? (
        <LabeledValue
          label={timetableStrings('cutoffAt')}
          value={`${formatDayLabel(departure.cutoffAt)} ${formatClockTime(departure.cutoffAt)}`}
        />
      ) : (
        <LabeledValue label={t('pickup')} value={t('now')} />
      )}
    </>
  );
}

function PriceBasis({ vehicleLengthM: lengthM, ratedWeight, isMinFreight }: QuickPrice): ReactNode {
  const t = useStrings();
  const basisStrings = useFreightBasisStrings();
  const orderStrings = useOrderStrings();
  const { formatWeight } = useFormat();

  return (
    <Column>
      {lengthM !== null && (
        <LabeledValue label={t('vehicle')} value={orderStrings('vehicleLength', { lengthM })} />
      )}
      {ratedWeight && (
        <LabeledValue
          label={basisStrings('ratedWeight')}
          value={formatWeight(ratedWeight.weightKg)}
        />
      )}
      {ratedWeight?.reason === 'minimum' && <Caption centered>{basisStrings('minimum')}</Caption>}
      {isMinFreight && <Caption centered>{basisStrings('minFreight')}</Caption>}
    </Column>
  );
}

export type Advantage = 'cheapest' | 'fastest' | 'cheapestAndFastest';

interface PriceCardProps {
  price: QuickPrice;
  priceSize: TextSize;
  advantage: Advantage | null;
  isInert: boolean;
  onPress: () => void;
}

export function PriceCard(props: PriceCardProps): ReactNode {
  const { price, priceSize, advantage, isInert, onPress } = props;
  const t = useStrings();
  const { tints } = useTheme();
  const amount = formatYuan(price.freightFen);

  return (
    <TouchableCard disabled={isInert} onPress={onPress} style={styles.card}>
      <ServiceHeader color="primary" serviceType={price.serviceType} />
      <Column>
        <Text bold centered size={priceSize}>
          {amount.slice(0, -DECIMALS_LENGTH)}
          <Caption bold color="text">
            {amount.slice(-DECIMALS_LENGTH)}
          </Caption>
        </Text>
        <Caption bold centered color="success">
          {advantage ? t(advantage) : NON_BREAKING_SPACE}
        </Caption>
      </Column>
      <Divider />
      <Column gap="sm" style={styles.details}>
        <ServiceTimes {...price} />
        <PriceBasis {...price} />
      </Column>
      <Column style={[styles.action, { backgroundColor: tints.primary }]}>
        <Text bold centered color="primary">
          {t('book')}
        </Text>
      </Column>
    </TouchableCard>
  );
}

export function UnavailableCard({ serviceType, reason, cityCode }: UnavailableService): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { formatCity } = useFormat();
  const { colors } = useTheme();

  return (
    <Card
      role="group"
      aria-label={terms(serviceType)}
      style={[
        styles.card,
        { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.border}` },
      ]}
    >
      <ServiceHeader color="neutral" serviceType={serviceType} />
      <Caption centered style={styles.details}>
        {t(reason, { city: formatCity(cityCode) })}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  header: { alignItems: 'center' },
  details: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  action: {
    marginHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
