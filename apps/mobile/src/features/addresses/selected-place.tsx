import { findMarket, getCenterPlace, getCity, isCityCode, type Place } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useMarketText, useNameField } from './place-text';
import { useAddressStrings } from './strings';

interface SelectedPlaceProps {
  place: Place;
  /** Hidden for a market, whose position is fixed. */
  shortcuts: ReactNode;
  onSelect: (place: Place) => void;
  onClear: () => void;
}

export function SelectedPlace({
  place,
  shortcuts,
  onSelect,
  onClear,
}: SelectedPlaceProps): ReactNode {
  const t = useAddressStrings();
  const { formatRegion } = useFormat();
  const nameField = useNameField();
  const describeMarket = useMarketText();
  const market = findMarket(place, useConfig().markets);
  const city = isCityCode(place.cityCode) ? getCity(place.cityCode) : undefined;
  const districts = city?.districts ?? [];
  const title = market ? market[nameField] : formatRegion(place);
  const subtitle = market ? describeMarket(market) : city?.province[nameField];

  return (
    <Card>
      <Row>
        <Column fill>
          <Text size="title">{title}</Text>
          {subtitle !== title && <Caption>{subtitle}</Caption>}
        </Column>
        <Button variant="plain" label={t('changePlace')} onPress={onClear} />
      </Row>
      {place.approximate && districts.length > 0 && (
        <ChipGroup
          scrollable
          label={t('district')}
          options={districts.map((district) => ({
            value: district.code,
            label: district[nameField],
          }))}
          value={place.districtCode}
          onChange={(districtCode) => onSelect(getCenterPlace(place.cityCode, districtCode))}
        />
      )}
      {!market && shortcuts}
    </Card>
  );
}
