import {
  invoiceTitleFields,
  invoiceTitleInputSchema,
  parseValue,
  type InvoiceTitle,
  type InvoiceTitleInput,
} from '@coldchain/contract';
import mapValues from 'lodash/mapValues';

export const TITLE_DETAIL_KEYS = ['address', 'phone', 'bankName', 'bankAccount'] as const;

export type TitleKey = keyof typeof invoiceTitleFields;

export interface TitleForm {
  isPerson: boolean;
  texts: Record<TitleKey, string>;
}

interface ParsedTitleForm {
  /** A value is undefined if it is invalid, and null if it is left out. */
  values: Record<TitleKey, string | null | undefined>;
  /** Undefined if any value is invalid. */
  input: InvoiceTitleInput | undefined;
}

export function toTitleForm(savedTitle: InvoiceTitle | undefined): TitleForm {
  return {
    isPerson: savedTitle?.taxId === null,
    texts: mapValues(invoiceTitleFields, (_, key) => savedTitle?.[key as TitleKey] ?? ''),
  };
}

export function parseTitleForm({ isPerson, texts }: TitleForm): ParsedTitleForm {
  const candidate = {
    ...mapValues(texts, (text) => (isPerson || text.trim() === '' ? null : text)),
    title: texts.title,
    taxId: isPerson ? null : texts.taxId,
  };

  return {
    values: mapValues(candidate, (text, key) =>
      parseValue<string | null>(invoiceTitleFields[key as TitleKey], text),
    ),
    input: parseValue(invoiceTitleInputSchema, candidate),
  };
}
