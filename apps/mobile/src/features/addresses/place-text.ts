import type { Market } from '@coldchain/domain';

import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useMarketKinds } from './strings';

/** The field of a division or a market that holds its name in the user's language. */
export function useNameField(): 'name' | 'english' {
  return useLanguage() === 'zh' ? 'name' : 'english';
}

/** Returns a function that describes a market by its kind and region. */
export function useMarketText(): (market: Market) => string {
  const marketKinds = useMarketKinds();
  const { formatRegion } = useFormat();
  return (market) => `${marketKinds(market.kind)} · ${formatRegion(market)}`;
}
