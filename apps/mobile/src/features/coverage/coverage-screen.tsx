import { searchRegions, toSearchKey } from '@coldchain/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { CoverageOverview } from './coverage-overview';
import { DeparturesCard } from './departures-card';
import { RegionCard } from './region-card';
import { useCoverageStrings } from './strings';

/** More than any province has, so a search for a province lists all of its cities. */
const MAX_RESULTS = 30;

export function CoverageScreen(): ReactNode {
  const t = useCoverageStrings();
  const { coverage } = useConfig();
  const [input, setInput] = useState('');
  const isSearching = toSearchKey(input) !== '';
  const regions = searchRegions(input).slice(0, MAX_RESULTS);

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
      {regions.map((region, index) => (
        <Fragment key={region.districtCode ?? region.cityCode}>
          <RegionCard region={region} coverage={coverage} />
          {index === 0 && <DeparturesCard destination={region.cityCode} />}
        </Fragment>
      ))}
      {isSearching && regions.length === 0 && (
        <EmptyState icon={SearchX} title={t('noResults')} detail={t('noResultsDetail')} />
      )}
    </Screen>
  );
}
