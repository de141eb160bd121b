import { contactFields, parseValue, phoneField } from '@coldchain/contract';
import { splitPhoneExtension, type Contact } from '@coldchain/domain';

import { parseAddress } from '../../addresses/parser/parse-address';

export type Phones = Omit<Contact, 'contactName'>;

/** A landline that is stored as a number has lost its leading zero. */
const TRUNCATED_LANDLINE_PATTERN = /^(?![48]00)(?:(?:10|2\d)\d{8}|[3-9]\d{9,10})$/;

/** `texts` are the cells that can hold one contact's numbers. Undefined if none has 11 digits. */
export function parsePhones(texts: string[]): Phones | undefined {
  const text = texts.map((cell) => cell.replace(TRUNCATED_LANDLINE_PATTERN, '0$&')).join(' / ');
  const { phone, extension } = splitPhoneExtension(text.replace(/^'|\.0+$|,(?=\d{3}\b)/g, ''));
  if (parseValue(phoneField, phone)) return { contactPhone: phone, contactExtension: extension };

  const parsed = parseAddress(text);
  const contactPhone = parseValue(phoneField, parsed.contactPhone);
  if (!contactPhone) return undefined;
  return {
    contactPhone,
    contactExtension: parseValue(contactFields.contactExtension, parsed.contactExtension),
    otherPhones: parseValue(contactFields.otherPhones, parsed.otherPhones),
  };
}
