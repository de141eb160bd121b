import type { ImportDraft, ImportProblem, ImportRow } from '@coldchain/contract';
import type { Address } from '@coldchain/domain';
import some from 'lodash/some';

const REQUIRED_ADDRESS_FIELDS = ['cityCode', 'text', 'contactName', 'contactPhone'] as const;

type Subject = Omit<ImportProblem, 'code'>;

function listAddressGaps(address: Partial<Address>, subject: Subject): Subject[] {
  return REQUIRED_ADDRESS_FIELDS.filter((addressField) => !address[addressField]).map(
    (addressField) => ({ ...subject, addressField }),
  );
}

/** Adds a problem for each of `fields`, and each part of an address, that has no value and no problem. */
export function reportMissingFields(row: ImportRow, fields: (keyof ImportDraft)[]): ImportRow {
  const { pickup, stops = [] } = row.draft;
  const gaps: Subject[] = [
    ...fields.filter((field) => row.draft[field] === undefined).map((field) => ({ field })),
    ...(pickup ? listAddressGaps(pickup, { field: 'pickup' }) : []),
    ...stops.flatMap((stop, index) =>
      listAddressGaps(stop, { field: 'stops', stopSeq: index + 1 }),
    ),
  ];

  const missing = gaps
    .filter((gap) => !some(row.problems, gap))
    .map((gap): ImportProblem => ({ code: 'missing', ...gap }));
  return { ...row, problems: [...row.problems, ...missing] };
}
