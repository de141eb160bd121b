import {
  getCenterPlace,
  getMarketPlace,
  searchCities,
  toSearchKey,
  type Place,
} from '@coldchain/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { LinkRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useAddressStrings } from './strings';

const MAX_CITY_RESULTS = 8;

interface PlaceSearchProps {
  marketsOnly: boolean;
  error: string | false;
  /** `text` is set if the place has a street address of its own. */
  onSelect: (place: Place, text?: string) => void;
}

export function PlaceSearch({ marketsOnly, error, onSelect }: PlaceSearchProps): ReactNode {
  const t = useAddressStrings();
  const { formatCity, formatRegion } = useFormat();
  const nameField = useLanguage() === 'zh' ? 'name' : 'english';
  const config = useConfig();
  const [input, setInput] = useState('');

  const searchKey = toSearchKey(input);
  const matchingCities = searchKey || marketsOnly ? searchCities(input) : [];
  const cities = marketsOnly ? [] : matchingCities.slice(0, MAX_CITY_RESULTS);
  const markets = config.markets.filter(
    ({ name, english, cityCode }) =>
      matchingCities.some(({ code }) => code === cityCode) ||
      (searchKey !== '' && toSearchKey(name + english).includes(searchKey)),
  );

  return (
    <>
      <TextField
        label={t('search')}
        placeholder={t('searchHint')}
        value={input}
        onChangeText={setInput}
        error={error}
        autoCorrect={false}
      />
      {cities.map(({ code, province }) => (
        <LinkRow
          key={code}
          icon={MapPin}
          label={formatCity(code)}
          detail={province[nameField]}
          onPress={() => onSelect(getCenterPlace(code))}
        />
      ))}
      {markets.map((market) => (
        <LinkRow
          key={market.id}
          icon={Store}
          label={market[nameField]}
          detail={formatRegion(market)}
          onPress={() => onSelect(getMarketPlace(market), market.name)}
        />
      ))}
      {searchKey !== '' && cities.length + markets.length === 0 && (
        <Caption>{t('noResults')}</Caption>
      )}
    </>
  );
}
