import { searchCities, toSearchKey, type City, type PlatformConfig } from '@coldchain/domain';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Caption, Text } from '../../ui/text';
import { useNameField } from '../addresses/place-text';
import { useStartBooking } from '../booking/start-booking';
import { CoverageOverview } from './coverage-overview';
import { useCoverageStrings } from './strings';

/** More than any province has, so a search for a province lists all of its cities. */
const MAX_RESULTS = 30;

function CityCard({
  city,
  coverage,
}: { city: City } & Pick<PlatformConfig, 'coverage'>): ReactNode {
  const t = useCoverageStrings();
  const nameField = useNameField();
  const startBooking = useStartBooking();
  const cityName = useFormat().formatCity(city.code);
  const hasPickup = coverage.pickupCities.includes(city.code);
  const hasDelivery = coverage.deliveryCities.includes(city.code);

  return (
    <Card role="group" aria-label={cityName}>
      <Row wrap spread>
        <Column>
          <Text bold>{cityName}</Text>
          <Caption>{city.province[nameField]}</Caption>
        </Column>
        <Row>
          {hasPickup && <Badge tone="success" icon={Check} label={t('pickup')} />}
          {hasDelivery && <Badge tone="success" icon={Check} label={t('delivery')} />}
        </Row>
      </Row>
      {!hasPickup && !hasDelivery && (
        <>
          <Text color="neutral">{t('dedicatedOnly', { city: cityName })}</Text>
          <Button
            variant="tinted"
            label={t('bookDedicated')}
            onPress={() => startBooking('dedicated')}
          />
        </>
      )}
    </Card>
  );
}

export function CoverageScreen(): ReactNode {
  const t = useCoverageStrings();
  const { coverage } = useConfig();
  const [input, setInput] = useState('');
  const isSearching = toSearchKey(input) !== '';
  const cities = isSearching ? searchCities(input).slice(0, MAX_RESULTS) : [];

  return (
    <Screen
      title={t('title')}
      subheader={
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={input}
          onChangeText={setInput}
        />
      }
    >
      {!isSearching && <CoverageOverview coverage={coverage} />}
      {cities.map((city) => (
        <CityCard key={city.code} city={city} coverage={coverage} />
      ))}
      {isSearching && cities.length === 0 && (
        <EmptyState icon={SearchX} title={t('noResults')} detail={t('noResultsDetail')} />
      )}
    </Screen>
  );
}
