import { groupCitiesByProvince, type PlatformConfig } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import { Card, HeroCard } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useNameField } from '../addresses/place-text';
import { DeparturesCard } from './departures-card';
import { useCoverageStrings } from './strings';

const CITY_LISTS = ['pickupCities', 'deliveryCities'] as const;

function CityBadges({ cityCodes, tone }: { cityCodes: string[]; tone: Tone }): ReactNode {
  const { formatCity } = useFormat();

  return (
    <Row wrap role="list">
      {cityCodes.map((cityCode) => (
        <Column key={cityCode} role="listitem">
          <Badge tone={tone} label={formatCity(cityCode)} />
        </Column>
      ))}
    </Row>
  );
}

export function CoverageOverview({ coverage }: Pick<PlatformConfig, 'coverage'>): ReactNode {
  const t = useCoverageStrings();
  const terms = useTerms();
  const nameField = useNameField();

  return (
    <>
      <HeroCard>
        <Text bold color="onBrand">
          {terms('consolidated')}
        </Text>
        <Row>
          {CITY_LISTS.map((listName) => (
            <Column key={listName} fill>
              <Text size="display" color="onBrand">
                {coverage[listName].length}
              </Text>
              <Caption color="onBrandMuted">{t(listName)}</Caption>
            </Column>
          ))}
        </Row>
        <Caption color="onBrandMuted">{t('dedicatedEverywhere')}</Caption>
      </HeroCard>
      <Card title={t('pickupCities')}>
        <CityBadges cityCodes={coverage.pickupCities} tone="primary" />
      </Card>
      <DeparturesCard />
      <Card title={t('deliveryCities')}>
        {groupCitiesByProvince(coverage.deliveryCities).map(({ province, cities }) => (
          <Column key={province.code} role="group" aria-label={province[nameField]} gap="sm">
            <Divider />
            <Text>{province[nameField]}</Text>
            <CityBadges cityCodes={cities.map(({ code }) => code)} tone="neutral" />
          </Column>
        ))}
      </Card>
      <Caption>{t('dataCredit')}</Caption>
    </>
  );
}
