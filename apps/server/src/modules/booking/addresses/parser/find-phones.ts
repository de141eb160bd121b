import sortBy from 'lodash/sortBy';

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
  /^[ ,(]*(?:转分机|转接?|分机号?|ext\.?)[ :]*\d{1,6}(?![\d栋幢楼室])/,
  /^(?: ?[#-] ?|[x*])\d{1,6}(?![\d号栋幢楼室件箱斤吨度点]|[-./:]\d{1,3}(?!\d))/,
  /^,\d{4}(?![\p{L}\p{N}]|[-./:]\d| [件箱斤吨冻])/u,
);

/** A marketplace prints the extension of its relay number after the name and the street. */
const RELAY_CODE = joinPatterns(
  /[[【]\d{4}[\]】]|(?<![号栋幢楼层座元区场])\(\d{4}\)/,
  /分机号?[ :]*\d{1,6}(?!\d)/,
);

/** A number with its punctuation and label. */
export interface NumberSpan extends Span {
  digits: string;
}

/** The span includes the extension; `digits` does not. */
export interface Phone extends NumberSpan {
  extension?: string;
}

function readDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function readPhone(text: string, span: Span): Phone {
  const extensionText = text.slice(span.end).match(EXTENSION)?.[0] ?? '';
  return {
    start: span.start,
    end: span.end + extensionText.length,
    digits: readDigits(sliceSpan(text, span)).replace(/^(?:00)?86/, ''),
    extension: readDigits(extensionText) || undefined,
  };
}

export function findPhones(text: string): Phone[] {
  const phones: Phone[] = [];
  for (const pattern of [MOBILE, MOBILE_JOINED_TO_DIGITS, LANDLINE]) {
    const spans = findSpans(maskSpans(text, phones), pattern);
    phones.push(...spans.map((span) => readPhone(text, span)));
  }
  return sortBy(phones, 'start');
}

/** Finds the extensions that stand apart from their phone. */
export function findRelayCodes(text: string): NumberSpan[] {
  return findSpans(text, RELAY_CODE).map((span) => ({
    ...span,
    digits: readDigits(sliceSpan(text, span)),
  }));
}
