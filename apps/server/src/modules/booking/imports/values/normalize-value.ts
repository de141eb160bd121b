import { normalizeText, toSimplified } from '../../addresses/parser/normalize-text';

/** Half-width, simplified and in lower case. ℃ becomes `°c`, and every dash `-`. */
export function normalizeValue(text: string): string {
  return toSimplified(normalizeText(text.replaceAll('〜', '~'))).toLowerCase();
}

export function normalizeWithoutSpaces(text: string): string {
  return normalizeValue(text).replaceAll(' ', '');
}
