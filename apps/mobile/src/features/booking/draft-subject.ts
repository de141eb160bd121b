import compact from 'lodash/compact';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import type { Draft } from './draft';

/** Names a draft by its cities and service type. */
export function useDraftSubject({ pickup, stops, serviceType }: Draft): string {
  const terms = useTerms();
  const { formatCity } = useFormat();

  const cities = compact([pickup, ...stops]).map(({ cityCode }) => formatCity(cityCode));
  return compact([cities.join(' → '), terms(serviceType)]).join(' · ');
}
