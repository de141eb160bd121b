import { MAX_PLACE_SEARCH_LENGTH, type SavedAddress } from '@coldchain/contract';
import {
  findMarket,
  getCity,
  getMarketPlace,
  searchMarkets,
  searchRegions,
  searchSavedAddresses,
  type Address,
} from '@coldchain/domain';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Touchable } from '../../ui/touchable';
import type { SelectPlace } from './place-shortcuts';
import { useMarketText, useNameField } from './place-text';
import { usePlaceSuggestions, useSavedAddresses } from './queries';
import { ResultSection } from './result-section';
import { SavedAddressLines } from './saved-address-lines';
import { useAddressStrings } from './strings';

interface SavedAddressRowProps {
  entry: SavedAddress;
  onSelect: (address: Address) => void;
}

function SavedAddressRow({ entry, onSelect }: SavedAddressRowProps): ReactNode {
  const { id, label, city, province, ...address } = entry;

  return (
    <Touchable onPress={() => onSelect(address)}>
      <Row gap="md">
        <Column fill>
          <SavedAddressLines address={entry} />
        </Column>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
    </Touchable>
  );
}

interface PlaceSearchProps {
  input: string;
  /** Its entries are listed while `input` is empty. */
  defaultCityCode?: string;
  onChangeInput: (input: string) => void;
  marketsOnly: boolean;
  error: string | false;
  /** Shown while `input` is empty. */
  shortcuts: ReactNode;
  onSelect: SelectPlace;
  /** Saved addresses are listed only if this is set. */
  onSelectSaved?: (address: Address) => void;
}

export function PlaceSearch(props: PlaceSearchProps): ReactNode {
  const { input, onChangeInput, marketsOnly, error, shortcuts, onSelect, onSelectSaved } = props;
  const t = useAddressStrings();
  const { formatRegion } = useFormat();
  const nameField = useNameField();
  const describeMarket = useMarketText();
  const directory = useConfig().markets;
  const addressBook = useSavedAddresses().data ?? [];
  const { suggestions, isSearching, hasFailed } = usePlaceSuggestions(marketsOnly ? '' : input);

  const hasInput = input.trim() !== '';
  const query = !hasInput && props.defaultCityCode ? getCity(props.defaultCityCode).name : input;
  const savedAddresses = searchSavedAddresses(query, onSelectSaved ? addressBook : []).filter(
    (address) => !marketsOnly || findMarket(address, directory),
  );
  const regions = marketsOnly ? [] : searchRegions(query);
  const markets = query.trim() || marketsOnly ? searchMarkets(query, directory) : [];
  const hasResults = [savedAddresses, regions, markets, suggestions].some(
    ({ length }) => length > 0,
  );

  return (
    <Card>
      <TextField
        icon={Search}
        label={t('search')}
        placeholder={t('searchHint')}
        hint={marketsOnly ? t('marketRequired') : undefined}
        value={input}
        onChangeText={onChangeInput}
        maxLength={MAX_PLACE_SEARCH_LENGTH}
        error={error}
        autoCorrect={false}
      />
      {!hasInput && shortcuts}
      {onSelectSaved && (
        <ResultSection
          title={t('savedAddresses')}
          items={savedAddresses}
          renderItem={(entry) => (
            <SavedAddressRow key={entry.id} entry={entry} onSelect={onSelectSaved} />
          )}
        />
      )}
      <ResultSection
        title={t('regions')}
        items={regions}
        renderItem={(region) => (
          <LinkRow
            key={region.districtCode ?? region.cityCode}
            icon={Building}
            label={formatRegion(region)}
            detail={getCity(region.cityCode).province[nameField]}
            onPress={() => onSelect(region)}
          />
        )}
      />
      <ResultSection
        title={t('marketDirectory')}
        items={markets}
        renderItem={(market) => (
          <LinkRow
            key={market.id}
            icon={market.kind === 'growing_belt' ? Sprout : Store}
            label={market[nameField]}
            detail={describeMarket(market)}
            onPress={() => onSelect(getMarketPlace(market), market.name)}
          />
        )}
      />
      <ResultSection
        title={t('places')}
        items={suggestions}
        renderItem={(place, index) => (
          <LinkRow
            key={index}
            icon={MapPin}
            label={place.name}
            detail={`${formatRegion(place)} ${place.text}`}
            onPress={() => onSelect(place, place.text || place.name)}
          />
        )}
      />
      {hasFailed && <Banner tone="warning" title={t('suggestionsFailed')} />}
      {hasInput && !hasResults && !isSearching && !hasFailed && (
        <Caption role="status">{t(marketsOnly ? 'noMarkets' : 'noResults')}</Caption>
      )}
    </Card>
  );
}
