import {
  containsMarketName,
  getCity,
  getMarketPlace,
  resolvePlace,
  type Market,
} from '@coldchain/domain';
import escapeRegExp from 'lodash/escapeRegExp';
import times from 'lodash/times';

import type { Location } from './locations';

const GENERIC_ENDING_PATTERN =
  /(?:国际|农副?产品|水产品?|果菜|蔬菜|海鲜|肉类|冷冻食品|综合|批发|交易|物流|贸易|农贸|大)*(?:市场|中心|[园城港])$/;

export type MarketLocator = (location: Location, addressText: string, siteText: string) => Location;

/** Matches 北京新发地农副产品批发市场 also without its city and generic words, as 新发地市场. */
function createNameMatcher(market: Market): (text: string) => boolean {
  const localName = market.name.replace(getCity(market.cityCode).short, '');
  const [ending] = GENERIC_ENDING_PATTERN.exec(localName) ?? [];
  const properName = ending && localName.slice(0, -ending.length);
  const shortNamePattern = properName
    ? new RegExp(`${escapeRegExp(properName)}[${ending}]*(?:市场|${ending.slice(-2)})`)
    : undefined;
  return (text) => containsMarketName(text, market) || Boolean(shortNamePattern?.test(text));
}

/** `street` starts with a suffix of `name` if the rest was parsed as a region, as in 寿光蔬菜产区. */
function prependName({ name }: Market, street: string): string {
  const suffixes = times(name.length, (index) => name.slice(index));
  return name + street.slice(suffixes.find((suffix) => street.startsWith(suffix))?.length);
}

/** The locator moves a location to the only market that its text names and its region allows. */
export function createMarketLocator(markets: Market[]): MarketLocator {
  const entries = markets.map((market) => ({ market, matchesName: createNameMatcher(market) }));

  return (location, addressText, siteText) => {
    const { place, street } = location;
    // A customer that is named after a market can take delivery elsewhere.
    const text = place && street ? addressText : `${siteText} ${addressText}`;
    const [entry, otherEntry] = entries.filter(
      ({ market, matchesName }) =>
        matchesName(text) &&
        (!place || resolvePlace({ ...place, marketId: market.id, text: street }, markets).marketId),
    );
    if (!entry || otherEntry) return location;

    const { market, matchesName } = entry;
    // Another city can have a market with the same short name.
    if (!place && !containsMarketName(text, market)) return location;

    return {
      ...location,
      place: getMarketPlace(market),
      street: matchesName(street) ? street : prependName(market, street),
    };
  };
}
