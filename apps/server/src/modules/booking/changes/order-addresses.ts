/** In this file, a null `stopSeq` names the pickup. */
import type { NamedAddress } from '@coldchain/contract';
import { CONTACT_KEYS, type Contact } from '@coldchain/domain';
import map from 'lodash/map';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { getStop } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';

type OrderRoute = Pick<OrderRow, 'pickup' | 'stops'>;

function listAddresses({ pickup, stops }: OrderRoute): NamedAddress[] {
  return [pickup, ...map(stops, 'address')];
}

export function getOrderAddress(order: OrderRow, stopSeq: number | null): NamedAddress {
  return stopSeq === null ? order.pickup : getStop(order, stopSeq).address;
}

export function replaceAddress(
  order: OrderRow,
  stopSeq: number | null,
  address: NamedAddress,
): OrderRoute & Pick<OrderRow, 'cityCodes'> {
  const route = {
    pickup: stopSeq === null ? address : order.pickup,
    stops: order.stops.map((stop) => (stop.seq === stopSeq ? { ...stop, address } : stop)),
  };
  return { ...route, cityCodes: map(listAddresses(route), 'cityCode') };
}

export function replaceContact(address: NamedAddress, contact: Contact): NamedAddress {
  return { ...omit(address, CONTACT_KEYS), ...pick(contact, CONTACT_KEYS) };
}

export function haveSameCoordinates(first: OrderRoute, second: OrderRoute): boolean {
  const joinCoordinates = (route: OrderRoute): string =>
    listAddresses(route)
      .map(({ lat, lng, approximate }) => [lat, lng, approximate])
      .join();
  return joinCoordinates(first) === joinCoordinates(second);
}
