import { addressFields } from '@coldchain/contract';
import type { Address } from '@coldchain/domain';
import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import pick from 'lodash/pick';

import { useFormat } from '../../i18n/format';
import { useOrderStrings } from '../orders/strings';
import { useDraft, type Draft } from './draft';

interface DraftAddress {
  /** `pickup`, or the key of a stop. */
  slot: string;
  label: string;
  address: Address;
}

/** Drops the fields that an order or the address book adds. */
export function toAddress(source: Address): Address {
  return pick(source, Object.keys(addressFields) as (keyof Address)[]);
}

/** An unknown `slot` appends a stop. */
export function assignAddress({ stops }: Draft, slot: string, source: Address): Partial<Draft> {
  const address = toAddress(source);
  if (slot === 'pickup') return { pickup: address };
  if (!stops.some(({ key }) => key === slot))
    return { stops: [...stops, { ...address, key: randomUUID() }] };
  return { stops: stops.map((stop) => (stop.key === slot ? { ...address, key: slot } : stop)) };
}

/** The quick price's city for `slot`, until that end of the route has an address. */
export function findQuotedCityCode(
  { quotedCities, pickup, stops }: Draft,
  slot: string,
): string | undefined {
  if (slot === 'pickup') return pickup ? undefined : quotedCities?.from;
  return stops.length > 0 ? undefined : quotedCities?.to;
}

/** The pickup, then each stop. */
export function useDraftAddresses(): DraftAddress[] {
  const orderStrings = useOrderStrings();
  const { formatStop } = useFormat();
  const { pickup, stops } = useDraft();

  return compact([
    pickup && { slot: 'pickup', label: orderStrings('pickup'), address: pickup },
    ...stops.map((stop, index) => ({
      slot: stop.key,
      label: formatStop(index + 1, stops.length),
      address: stop,
    })),
  ]);
}
