import {
  addressInputSchema,
  goodsFields,
  parseValue,
  volumeField,
  type ImportDefaults,
  type ImportDraft,
  type ImportRow,
} from '@coldchain/contract';
import { CONTACT_KEYS, type Address } from '@coldchain/domain';
import ceil from 'lodash/ceil';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

const DEFAULTED_FIELDS = [
  'serviceType',
  'tempBand',
  'goodsCategory',
  'volumeM3',
  'pieces',
] as const;
type DefaultedField = (typeof DEFAULTED_FIELDS)[number];

/** A field with a problem is stated, so no default hides an unreadable cell. */
export function listAbsentFields(rows: ImportRow[]): DefaultedField[] {
  return DEFAULTED_FIELDS.filter((field) =>
    rows.every(
      ({ draft, problems }) =>
        draft[field] === undefined && problems.every((problem) => problem.field !== field),
    ),
  );
}

export function isPickupAbsent(rows: ImportRow[]): boolean {
  return rows.every(({ draft }) => !parseValue(addressInputSchema, draft.pickup));
}

export function applyFieldDefaults(
  row: ImportRow,
  { kgPerM3, kgPerPiece, ...defaults }: ImportDefaults,
  fields: DefaultedField[],
): ImportRow {
  const { weightKg } = row.draft;
  const values: ImportDraft = {
    ...defaults,
    volumeM3: weightKg && kgPerM3 && parseValue(volumeField, ceil(weightKg / kgPerM3, 1)),
    pieces: weightKg && kgPerPiece && parseValue(goodsFields.pieces, ceil(weightKg / kgPerPiece)),
  };
  return { ...row, draft: { ...row.draft, ...pickBy(pick(values, fields)) } };
}

/** Whether `stated` is at most the region of `address`, or a name such as 一号仓. */
function canStandFor(stated: Partial<Address>, address: Address): boolean {
  if (!stated.cityCode)
    return stated.text === undefined || /^[^路街道]+[仓库厂]$/.test(stated.text);

  const isInDistrict = !stated.districtCode || stated.districtCode === address.districtCode;
  return stated.text === undefined && stated.cityCode === address.cityCode && isInDistrict;
}

/** `pickup` never replaces a street, or one of several sites. It then supplies only the contact. */
export function applyDefaultPickup(
  row: ImportRow,
  pickup: Address,
  hasSeveralSites: boolean,
): ImportRow {
  const { pickup: stated = {} } = row.draft;
  const takesPlace = !hasSeveralSites && canStandFor(stated, pickup);
  const takesContact =
    !stated.contactPhone &&
    !row.problems.some(
      ({ field, addressField }) => field === 'pickup' && addressField === 'contactPhone',
    );

  const completed = {
    ...pick(pickup, takesContact ? CONTACT_KEYS : 'contactName'),
    ...stated,
    ...(takesPlace && omit(pickup, CONTACT_KEYS)),
  };
  const problems = row.problems.filter(
    ({ field, addressField }) => !(takesPlace && field === 'pickup' && addressField === 'cityCode'),
  );
  return { ...row, draft: { ...row.draft, pickup: completed }, problems };
}
