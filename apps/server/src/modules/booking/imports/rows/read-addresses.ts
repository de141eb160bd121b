import {
  addressFields,
  parseValue,
  type ImportProblem,
  type LabeledAddress,
} from '@coldchain/contract';
import { CONTACT_KEYS, type Address } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import { findPhones } from '../../addresses/parser/find-phones';
import { parseAddress } from '../../addresses/parser/parse-address';
import { findAddressPart, findSide, type AddressPart, type Side } from '../columns/column';
import type { Location, parseLocation } from '../values/locations';
import type { MarketLocator } from '../values/markets';
import type { parsePhones } from '../values/phones';
import { isCorruptText, listTexts, type Cell, type Reading } from './reading';

export interface AddressContext {
  addressBook: LabeledAddress[];
  locateInMarket: MarketLocator;
  /** The parsers are memoized, since most rows repeat the pickup. */
  parseLocation: typeof parseLocation;
  parsePhones: typeof parsePhones;
}

interface AddressReading {
  address: Partial<Address>;
  problems: Omit<ImportProblem, 'field'>[];
}

type PartTexts = Record<AddressPart, string[]>;

/** The only entry with the row's street, or else with its site's name as the label. */
function findSavedAddress(
  addressBook: LabeledAddress[],
  texts: PartTexts,
  { place, street }: Location,
): Partial<Address> | undefined {
  const names = texts.Address.length > 0 ? texts.Address : [...texts.Site, ...texts.Region];
  const [entry, otherEntry] = addressBook.filter(({ label, text, cityCode, districtCode }) => {
    if (!place) return names.includes(label);

    const isInRegion =
      cityCode === place.cityCode && [null, districtCode].includes(place.districtCode);
    return isInRegion && (text === street || names.includes(label));
  });
  return entry && !otherEntry ? pick(entry, Object.keys(addressFields)) : undefined;
}

function readContact(
  texts: PartTexts,
  location: Location,
  context: AddressContext,
): AddressReading {
  const [contactText = ''] = texts.Contact;
  const textsWithPhone = [
    ...texts.Phone,
    ...texts.Contact.filter((text) => findPhones(text).length > 0),
  ];
  const phoneTexts =
    textsWithPhone.length === 0 && location.hasPhone ? texts.Address : textsWithPhone;
  const phones = phoneTexts.length > 0 ? context.parsePhones(phoneTexts) : undefined;

  const sharedText = textsWithPhone.find((text) => /\p{Script=Han}/u.test(text));
  const isNameAlone = contactText !== '' && !textsWithPhone.includes(contactText);
  const name = isNameAlone
    ? contactText
    : (sharedText && parseAddress(sharedText).contactName) || location.contactName;
  const contactName = isCorruptText(contactText)
    ? undefined
    : parseValue(addressFields.contactName, name);

  const problems: AddressReading['problems'] = [];
  if (name && !contactName) {
    problems.push({ code: 'unreadable', addressField: 'contactName', cellText: name });
  }
  if (phoneTexts.length > 0 && !phones) {
    problems.push({
      code: 'unreadable',
      addressField: 'contactPhone',
      cellText: phoneTexts.join(' '),
    });
  }
  return { address: pickBy({ contactName, ...phones }), problems };
}

function readPlace(texts: PartTexts, { place, street, isConflicting }: Location): AddressReading {
  const cellText = [...texts.Region, ...texts.Address].join(' ');
  const text = isCorruptText(street) ? undefined : parseValue(addressFields.text, street);

  const problems: AddressReading['problems'] = [];
  if (isConflicting || (cellText && !place)) {
    const code = isConflicting ? 'conflicting' : 'unreadable';
    problems.push({ code, addressField: 'cityCode', cellText });
  }
  if (street && !text) problems.push({ code: 'unreadable', addressField: 'text', cellText });
  return { address: { ...(!isConflicting && place), ...(text && { text }) }, problems };
}

function readAddress(cells: Cell[], side: Side, context: AddressContext): AddressReading {
  const sortedCells = sortBy(cells, ({ column }) => column.level);
  const listPart = (part: AddressPart): string[] => listTexts(sortedCells, `${side}${part}`);
  const texts: PartTexts = {
    Region: listPart('Region'),
    Address: listPart('Address'),
    Site: listPart('Site').filter((text) => !isCorruptText(text)),
    Contact: listPart('Contact'),
    Phone: listPart('Phone'),
  };

  const location = context.parseLocation(texts.Region, texts.Address);
  const saved = findSavedAddress(context.addressBook, texts, location);
  const place = saved
    ? { address: omit(saved, CONTACT_KEYS), problems: [] }
    : readPlace(
        texts,
        context.locateInMarket(location, texts.Address.join(' '), texts.Site.join(' ')),
      );
  const contact = readContact(texts, location, context);

  const hasContact = !isEmpty(contact.address) || contact.problems.length > 0;
  const siteName =
    contact.address.contactPhone && parseValue(addressFields.contactName, texts.Site[0]);
  return {
    address: {
      ...place.address,
      ...(siteName && { contactName: siteName }),
      ...(hasContact ? contact.address : pick(saved, CONTACT_KEYS)),
    },
    problems: [...place.problems, ...contact.problems],
  };
}

export function readPickup(cells: Cell[], context: AddressContext): Reading {
  const { address, problems } = readAddress(cells, 'pickup', context);
  return {
    draft: isEmpty(address) ? {} : { pickup: address },
    problems: problems.map((problem) => ({ ...problem, field: 'pickup' })),
  };
}

/** A numbered column such as 卸货地址2 starts another stop. 电话2 alone is the first stop's. */
function groupByStop(cells: Cell[]): Cell[][] {
  const stopCells = cells.filter(({ column }) => findSide(column) === 'stop');
  const laterSeqs = stopCells
    .filter(({ column }) => column.stopSeq > 1 && findAddressPart(column) !== 'Phone')
    .map(({ column }) => column.stopSeq);
  const getSeq = ({ column }: Cell): number =>
    laterSeqs.includes(column.stopSeq) ? column.stopSeq : 1;

  return Object.values(groupBy(stopCells, getSeq));
}

export function readStops(cells: Cell[], context: AddressContext): Reading {
  const readings = groupByStop(cells).map((stopCells) => readAddress(stopCells, 'stop', context));
  return {
    draft: readings.length > 0 ? { stops: readings.map(({ address }) => address) } : {},
    problems: readings.flatMap(({ problems }, index) =>
      problems.map((problem) => ({ ...problem, field: 'stops' as const, stopSeq: index + 1 })),
    ),
  };
}
