import type { CityPair } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import { useAtomValue, useSetAtom } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { HeroCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { SourcedDistance } from './city-distance';
import { quickPriceInputsAtom, updateInputsAtom } from './inputs';
import { useQuickPriceStrings } from './strings';
import { findFittingSize, type TextSize } from './text-size';

/** The screen's and the card's padding, and the swap button. */
const WIDTH_AROUND_NAMES = 124;
const LATIN_LETTER_WIDTH_EM = 0.7;

const useStrings = defineStrings({
  choose: { en: 'Choose', zh: '请选择' },
  swap: { en: 'Swap the cities', zh: '对调装卸货城市' },
  noCities: { en: 'Any two cities in mainland China', zh: '全国各城市均可查询' },
  measuring: { en: 'Measuring the road…', zh: '正在计算里程…' },
  road: { en: 'About {{km}} km by road', zh: '公路里程约 {{km}} 公里' },
  straightLine: { en: 'Roughly {{km}} km', zh: '粗略估算 {{km}} 公里' },
  sameCity: { en: 'Within the city, counted as {{km}} km', zh: '同城运输，暂按 {{km}} 公里计' },
});

/** The largest size at which both `names` fit on one line. */
function useNameSize(names: string[]): TextSize {
  const { width, fontScale } = useWindowDimensions();
  const letterWidthEm = useFormat().language === 'zh' ? 1 : LATIN_LETTER_WIDTH_EM;
  const nameWidthEm = Math.max(...names.map(({ length }) => length)) * letterWidthEm * fontScale;
  const maxWidth = (Math.min(width, MAX_CONTENT_WIDTH) - WIDTH_AROUND_NAMES) / 2;

  return findFittingSize(['display', 'title', 'body'], nameWidthEm, maxWidth);
}

interface CityButtonProps {
  end: keyof CityPair;
  size: TextSize;
}

function CityButton({ end, size }: CityButtonProps): ReactNode {
  const t = useStrings();
  const quickPriceStrings = useQuickPriceStrings();
  const { formatCity } = useFormat();
  const navigation = useAppNavigation();
  const cityCode = useAtomValue(quickPriceInputsAtom)[end];

  return (
    <Touchable onPress={() => navigation.navigate('CityPicker', { end })} style={styles.city}>
      <Caption color="onBrandMuted" style={styles[end]}>
        {quickPriceStrings(end)}
      </Caption>
      <Text bold size={size} color={cityCode ? 'onBrand' : 'onBrandMuted'} style={styles[end]}>
        {cityCode ? formatCity(cityCode) : t('choose')}
      </Text>
    </Touchable>
  );
}

export function CitiesCard({ distance }: { distance: SourcedDistance | undefined }): ReactNode {
  const t = useStrings();
  const { formatCity } = useFormat();
  const { colors } = useTheme();
  const { from, to } = useAtomValue(quickPriceInputsAtom);
  const updateInputs = useSetAtom(updateInputsAtom);
  const names = [from, to].map((cityCode) => (cityCode ? formatCity(cityCode) : t('choose')));
  const size = useNameSize(names);
  const placeholder = t(from && to ? 'measuring' : 'noCities');
  const line = <Column fill style={[styles.line, { backgroundColor: colors.onBrandMuted }]} />;

  return (
    <HeroCard>
      <Row gap="xs">
        <CityButton end="from" size={size} />
        <IconButton
          label={t('swap')}
          icon={ArrowLeftRight}
          color="onBrand"
          onPress={() => updateInputs({ from: to, to: from })}
          style={[styles.swap, { borderColor: colors.onBrandMuted }]}
        />
        <CityButton end="to" size={size} />
      </Row>
      <Row>
        {line}
        <Caption centered color="onBrandMuted">
          {distance
            ? t(distance.source, { km: formatNumber(Math.round(distance.distanceKm)) })
            : placeholder}
        </Caption>
        {line}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  city: { flex: 1 },
  from: { textAlign: 'left' },
  to: { textAlign: 'right' },
  swap: { borderWidth: 1, borderRadius: RADII.pill },
  line: { height: 1, opacity: 0.3 },
});
