import type { ClaimsConfig } from '../billing/claim-rules';
import type { Market } from '../booking/places/place';
import type { Campaign } from '../booking/pricing/coupons';
import type { Rates } from '../booking/pricing/rates';
import type { Timetable } from '../booking/timetable/timetable';
import type { AccountTerms } from './account-terms';
import coverage from './coverage.json';
import markets from './markets.json';
import tariff from './tariff.json';
import timetable from './timetable.json';

/** The company that runs the platform, as the privacy policy and the user agreement name it. */
interface Operator {
  name: string;
  phone: string;
  email: string;
  address: string;
  icpFilingNumber: string;
}

/** What an operator can change without a release. */
export interface PlatformConfig {
  campaign: Campaign;
  rates: Rates;
  claims: ClaimsConfig;
  accountTerms: AccountTerms;
  /** The consolidated line's cities, by code. */
  coverage: { pickupCities: string[]; deliveryCities: string[] };
  markets: Market[];
  timetable: Timetable;
  /** Null until operations sets it. */
  operator: Operator | null;
}

/** JSON has no literal types; the contract's tests validate these files against the schema. */
export const DEFAULT_CONFIG = {
  ...tariff,
  coverage,
  markets,
  timetable,
  operator: null,
} as PlatformConfig;
