import { findSpans, joinPatterns, maskSpans, sliceSpan, type Span } from './spans';

const MOBILE = /(?<!\d)(?:\(?(?:\+|00)?86\)?[ -]?)?1[3-9]\d(?:(?: ?- ?|[ .])?\d){8}(?!\d)/g;

const MOBILE_JOINED_TO_DIGITS = joinPatterns(
  // After a door number or a postal code.
  /(?<=[路街巷号栋幢楼层座区元库仓a-z#-]\d{1,6})1[3-9]\d{9}(?!\d)/,
  /(?<=(?<!\d)\d{6})1[3-9]\d{9}(?![\dx])/,
  // Before a postal code or a door number.
  /(?<!\d)1[3-9]\d{9}(?=\d{6}(?![\dx])|\d{1,4}[号栋幢楼室])/,
);

const LANDLINE = joinPatterns(
  /(?<!\d)\(?0(?:10|2\d|[3-9]\d\d)\)?[ -]*\d{3,4}[ -]?\d{4}(?!\d)/,
  /(?<!\d)[48]00(?:[ -]?\d){7}(?!\d)/,
);

const EXTENSION = joinPatterns(
  /^(?:[ ,(]*(?:转分机|转|分机号?|ext\.?)[ :]*|[#x-])\d{1,6}(?![\d号栋幢楼室])/,
  /^,\d{4}(?![\p{L}\p{N}])/u,
);

export interface Phone extends Span {
  digits: string;
}

function readPhone(text: string, span: Span): Phone {
  const extension = text.slice(span.end).match(EXTENSION)?.[0] ?? '';
  const digits = sliceSpan(text, span)
    .replace(/\D/g, '')
    .replace(/^(?:00)?86/, '');
  return { start: span.start, end: span.end + extension.length, digits };
}

/** Lists mobile numbers before landlines. A span includes the extension; `digits` does not. */
export function findPhones(text: string): Phone[] {
  const phones: Phone[] = [];
  for (const pattern of [MOBILE, MOBILE_JOINED_TO_DIGITS, LANDLINE]) {
    const spans = findSpans(maskSpans(text, phones), pattern);
    phones.push(...spans.map((span) => readPhone(text, span)));
  }
  return phones;
}
