import { parseValue, weightField } from '@coldchain/contract';
import { parseTypedNumber, SERVICE_TYPES } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import { Fragment, type ReactNode } from 'react';

import { useConfigQuery } from '../../api/config';
import { defineStrings } from '../../i18n/define-strings';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ServiceSummary } from '../orders/service-summary';
import { CitiesCard } from './cities-card';
import { useCityDistance } from './city-distance';
import { quickPriceInputsAtom } from './inputs';
import { LoadCard } from './load-card';
import { PriceList } from './price-list';
import { useQuickPriceStrings } from './strings';

const useStrings = defineStrings({
  cities: { en: 'Choose two cities to compare', zh: '选好城市，对比三种服务' },
  weight: { en: 'Enter the weight to compare', zh: '填写重量，对比三种服务' },
});

function ServiceOverview({ missingInput }: { missingInput: 'cities' | 'weight' }): ReactNode {
  const t = useStrings();

  return (
    <Card title={t(missingInput)}>
      {SERVICE_TYPES.map((serviceType) => (
        <Fragment key={serviceType}>
          <Divider />
          <Row gap="md">
            <ServiceSummary serviceType={serviceType} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

/** Only the distance is requested. The prices come from the config, so they follow each keystroke. */
export function QuickPriceScreen(): ReactNode {
  const t = useQuickPriceStrings();
  const configQuery = useConfigQuery();
  const inputs = useAtomValue(quickPriceInputsAtom);
  const { from, to, tempBand } = inputs;
  const cities = from && to ? { from, to } : undefined;
  const weightKg = parseValue(weightField, parseTypedNumber(inputs.weightKg));
  const cityDistance = useCityDistance(cities);

  return (
    <Screen title={t('title')}>
      <CitiesCard distance={cityDistance} />
      <LoadCard isWeightValid={weightKg !== undefined} />
      {cities && weightKg ? (
        // The bundled rates are placeholders, so prices wait for the server's config.
        <QueryView query={{ ...configQuery, data: configQuery.data && cityDistance }}>
          {(distance) => (
            <PriceList
              cities={cities}
              distance={distance}
              tempBand={tempBand}
              weightKg={weightKg}
            />
          )}
        </QueryView>
      ) : (
        <ServiceOverview missingInput={cities ? 'weight' : 'cities'} />
      )}
    </Screen>
  );
}
