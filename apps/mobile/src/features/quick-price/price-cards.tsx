import {
  formatYuan,
  type Instant,
  type QuickPrice,
  type UnavailableService,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card, TouchableCard } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { SERVICE_ICONS } from '../orders/service-summary';
import { useDayLabel } from '../orders/window-text';

const useStrings = defineStrings({
  vehicle: { en: 'A whole {{lengthM}} m truck', zh: '{{lengthM}} 米整车直达' },
  actual: { en: 'Shared · {{weight}}', zh: '拼车 · 按 {{weight}}计费' },
  minimum: { en: 'Charged from {{weight}}', zh: '拼车 · {{weight}}起计费' },
  minFreight: { en: 'Minimum freight', zh: '最低运费' },
  cheapest: { en: 'Cheapest', zh: '最省' },
  fastest: { en: 'Fastest', zh: '最快' },
  time: { en: '{{day}} ({{weekday}}) {{time}}', zh: '{{day}}（{{weekday}}）{{time}}' },
  arrival: { en: 'Est. arrival: {{time}}', zh: '预计 {{time}} 送达' },
  pickupNow: { en: 'If picked up now', zh: '按现在提货推算' },
  cutoff: { en: 'Cut-off: {{time}}', zh: '{{time}} 截单' },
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

interface PriceCardProps {
  price: QuickPrice;
  advantages: ('cheapest' | 'fastest')[];
  isInert: boolean;
  onPress: () => void;
}

export function PriceCard({ price, advantages, isInert, onPress }: PriceCardProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { formatWeekday, formatWeight } = useFormat();
  const formatDayLabel = useDayLabel();
  const formatTime = (instant: Instant): string =>
    t('time', {
      day: formatDayLabel(instant),
      weekday: formatWeekday(instant),
      time: formatClockTime(instant),
    });
  const { serviceType, vehicleLengthM: lengthM, ratedWeight, departure, arrival } = price;

  return (
    <TouchableCard disabled={isInert} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconTile icon={SERVICE_ICONS[serviceType]} size={20} />
        <Column fill>
          <Row spread wrap style={styles.line}>
            <Text bold>{terms(serviceType)}</Text>
            <Text size="title">{formatYuan(price.freightFen)}</Text>
          </Row>
          <Row spread wrap style={styles.line}>
            <Caption>
              {lengthM && t('vehicle', { lengthM })}
              {ratedWeight &&
                t(ratedWeight.reason === 'minimum' ? 'minimum' : 'actual', {
                  weight: formatWeight(ratedWeight.weightKg),
                })}
              {price.isMinFreight && ` · ${t('minFreight')}`}
            </Caption>
            <Caption bold color="success">
              {advantages.map((advantage) => t(advantage)).join(' · ')}
            </Caption>
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row gap="xs">
        <Column fill>
          {arrival && (
            <Caption bold color="text">
              {t('arrival', { time: formatTime(arrival.to) })}
            </Caption>
          )}
          <Caption>
            {departure ? t('cutoff', { time: formatTime(departure.cutoffAt) }) : t('pickupNow')}
          </Caption>
        </Column>
        <Text bold color="primary">
          {t('book')}
        </Text>
        <Icon icon={ChevronRight} color="primary" size={18} />
      </Row>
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
      <Row gap="md">
        <IconTile icon={SERVICE_ICONS[serviceType]} tone="neutral" size={20} />
        <Column fill>
          <Text bold color="neutral">
            {terms(serviceType)}
          </Text>
          <Caption>{t(reason, { city: formatCity(cityCode) })}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  line: { rowGap: 0 },
});
