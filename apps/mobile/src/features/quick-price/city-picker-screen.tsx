import { CITIES, getCity, matchCities, toSearchKey } from '@coldchain/domain';
import { useAtomValue, useSetAtom } from 'jotai';
import union from 'lodash/union';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNameField } from '../addresses/place-text';
import { quickPriceInputsAtom, selectCityAtom } from './inputs';

const MAX_RESULTS = 30;
const MIN_WIDTH_FOR_THREE_COLUMNS = 360;

const POPULAR_CITY_CODES = [
  '110100',
  '310100',
  '440100',
  '440300',
  '510100',
  '500100',
  '420100',
  '410100',
  '330100',
  '320100',
  '610100',
  '370200',
];

/** Equally good matches keep this order. */
const CITIES_BY_POPULARITY = union(POPULAR_CITY_CODES.map(getCity), CITIES);

const useStrings = defineStrings({
  from: { en: 'Pickup city', zh: '选择装货城市' },
  to: { en: 'Drop-off city', zh: '选择卸货城市' },
  search: { en: 'Search for a city', zh: '搜索城市' },
  searchHint: { en: 'City, county or province', zh: '城市、区县、拼音或首字母' },
  recent: { en: 'Recent', zh: '最近使用' },
  popular: { en: 'Popular', zh: '热门城市' },
  noResults: { en: 'No such city', zh: '未找到该城市' },
  noResultsDetail: {
    en: 'Check the spelling, or search for its province.',
    zh: '请检查输入，或搜索所在省份。',
  },
});

interface CityGridProps {
  title: string;
  cityCodes: string[];
  onSelect: (cityCode: string) => void;
}

function CityGrid({ title, cityCodes, onSelect }: CityGridProps): ReactNode {
  const { formatCity } = useFormat();
  const backgroundColor = useTheme().tints.neutral;
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? '50%' : '33.3%';
  const isInert = useIsWithinDoubleTap();
  if (cityCodes.length === 0) return null;

  return (
    <Card title={title}>
      <Row wrap style={styles.grid}>
        {cityCodes.map((cityCode) => (
          <View key={cityCode} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              disabled={isInert}
              onPress={() => onSelect(cityCode)}
              style={[styles.chip, { backgroundColor }]}
            >
              <Text centered>{formatCity(cityCode)}</Text>
            </Touchable>
          </View>
        ))}
      </Row>
    </Card>
  );
}

export function CityPickerScreen({ navigation, route }: ScreenProps<'CityPicker'>): ReactNode {
  const { end } = route.params;
  const t = useStrings();
  const { formatCity } = useFormat();
  const nameField = useNameField();
  const { to, recentCityCodes } = useAtomValue(quickPriceInputsAtom);
  const storeCity = useSetAtom(selectCityAtom);
  const [input, setInput] = useState('');
  const isSearching = toSearchKey(input) !== '';
  const matches = isSearching ? matchCities(input, CITIES_BY_POPULARITY).slice(0, MAX_RESULTS) : [];

  function selectCity(cityCode: string): void {
    storeCity(end, cityCode);
    if (end === 'from' && !to) navigation.replace('CityPicker', { end: 'to' });
    else navigation.popTo('QuickPrice');
  }

  return (
    <Screen
      title={t(end)}
      subheader={
        <SearchField
          autoFocus
          label={t('search')}
          placeholder={t('searchHint')}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => matches[0] && selectCity(matches[0].city.code)}
        />
      }
    >
      {!isSearching && (
        <>
          <CityGrid title={t('recent')} cityCodes={recentCityCodes} onSelect={selectCity} />
          <CityGrid title={t('popular')} cityCodes={POPULAR_CITY_CODES} onSelect={selectCity} />
        </>
      )}
      {matches.length > 0 && (
        <Card>
          {matches.map(({ city, districts }) => (
            <LinkRow
              key={city.code}
              label={formatCity(city.code)}
              detail={[city.province, ...districts].map((region) => region[nameField]).join(' · ')}
              onPress={() => selectCity(city.code)}
            />
          ))}
        </Card>
      )}
      {isSearching && matches.length === 0 && (
        <EmptyState icon={SearchX} title={t('noResults')} detail={t('noResultsDetail')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  chip: { borderRadius: RADII.control },
});
