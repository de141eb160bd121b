import type { ParsedAddress } from '@coldchain/contract';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Reading } from './classify-segments';
import type { NumberSpan, Phone } from './find-phones';
import type { Layout } from './segments';
import { isFollowedBy, maskSpans, sliceSpan, type Span } from './spans';

interface ContactPhones {
  fields: Pick<ParsedAddress, 'contactPhone' | 'contactExtension' | 'otherPhones'>;
  /** The text that `fields` account for. */
  spans: Span[];
}

/** Omits the phones that stand next to another person, such as the driver, unless none remains. */
function listContactPhones({ text, phones }: Layout, { name, otherPeople }: Reading): Phone[] {
  const people = compact([name, ...otherPeople]);
  const withoutPhones = maskSpans(text, phones);
  const neighbors = phones.map((phone) => ({
    phone,
    before: people.find((person) => isFollowedBy(withoutPhones, person, phone)),
    after: people.find((person) => isFollowedBy(withoutPhones, phone, person)),
  }));
  // A phone between two people belongs to the first, unless the message puts its phones first.
  const isPhoneFirst = !neighbors[0]?.before && neighbors.every(({ after }) => after);

  const contactPhones = neighbors.flatMap(({ phone, before, after }) => {
    const owner = isPhoneFirst ? after : (before ?? after);
    return owner === undefined || owner === name ? [phone] : [];
  });
  return contactPhones.length > 0 ? contactPhones : phones.slice(0, 1);
}

/** Prefers a mobile number, then a landline of 11 digits. */
export function selectPhones(
  layout: Layout,
  reading: Reading,
  relayCodes: NumberSpan[],
): ContactPhones {
  const phones = listContactPhones(layout, reading);
  const [mainPhone] = sortBy(phones, [
    ({ digits }) => !digits.startsWith('1'),
    ({ digits }) => digits.length !== 11,
  ]);
  const repeats = phones.filter(({ digits }) => digits === mainPhone?.digits);
  const extension =
    repeats.find((phone) => phone.extension)?.extension ?? (mainPhone && relayCodes[0]?.digits);
  const otherPhones = phones
    .filter((phone) => !repeats.includes(phone) || (phone.extension ?? extension) !== extension)
    .map((phone) => sliceSpan(layout.text, phone));

  return {
    fields: {
      contactPhone: mainPhone?.digits ?? null,
      contactExtension: extension ?? null,
      otherPhones: uniq(otherPhones).join(' / ') || null,
    },
    spans: [...phones, ...relayCodes.filter(({ digits }) => digits === extension)],
  };
}
