import { multiplyToFen, type Fen } from './money';

/** Chinese keyboards produce full-width digits, and chat apps add invisible direction marks. */
function stripSpacing(input: string): string {
  return input.normalize('NFKC').replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');
}

/** `+86 138-0000-0000` becomes `13800000000`. The result still has to be validated. */
export function normalizePhone(input: string): string {
  return stripSpacing(input)
    .replace(/[-‐–—.()]/g, '')
    .replace(/^(?:\+|00)?86(?=\d{11}$)/, '');
}

/** The first number in free text such as `400-000-0000 (9:00–18:00)`. */
export function findDialNumber(text: string): string | undefined {
  const textWithoutTimes = text.replace(/\d{1,2}[:：]\d{2}/g, '/');
  return /[48]00\d{7}|\+?\d{5,}/.exec(normalizePhone(textWithoutTimes))?.[0];
}

const PHONE_WITH_EXTENSION =
  /^(.+?)(?:[-‐–—,;#*x([]+|\(?(?:转|转?分机号?|ext\.?):?)(\d{1,6})[#)\]]?$/i;

/** Splits `138 0000 0000-52`, `…转52` or `…#52`. The phone still has to be validated. */
export function splitPhoneExtension(input: string): { phone: string; extension?: string } {
  const [, phoneInput = '', extension] = PHONE_WITH_EXTENSION.exec(stripSpacing(input)) ?? [];
  const phone = normalizePhone(phoneInput);
  // Otherwise the last group is part of the phone, as in 0571-8000-1234.
  return /^(?!00)\d{11,12}$/.test(phone) ? { phone, extension } : { phone: normalizePhone(input) };
}

export function normalizeCode(input: string): string {
  return stripSpacing(input).replaceAll('-', '').toUpperCase();
}

const GROUPED_DECIMAL = /^-?(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.\d*)?$/;

/** Parses `8,000`, `８０００` or `1。5`. Returns NaN for ambiguous input such as `1,5`. */
export function parseTypedNumber(input: string): number {
  const text = stripSpacing(input).replaceAll('。', '.');
  return GROUPED_DECIMAL.test(text) ? Number.parseFloat(text.replaceAll(',', '')) : Number.NaN;
}

/** Parses yuan such as `¥200,000`, `12.5元` or `20万`. Returns NaN for a fraction of a fen. */
export function parseTypedYuan(input: string): Fen {
  const text = stripSpacing(input).replace(/^¥|元$/g, '');
  const fenPerUnit = text.endsWith('万') ? 1_000_000 : 100;
  const amount = parseTypedNumber(text.replace(/万$/, ''));
  if (!(Math.abs(amount) < 1e9)) return Number.NaN;

  const fen = Math.sign(amount) * multiplyToFen(Math.abs(amount), fenPerUnit);
  return fen / fenPerUnit === amount ? fen : Number.NaN;
}

/** Parses `−22`, `－22`, `零下22`, `+2℃` or `13,5`. */
export function parseTypedCelsius(input: string): number {
  const text = stripSpacing(input)
    .replace(/^\+/, '')
    .replace(/^(?:[−‐–]|—+|零下|负)/, '-')
    .replace(/(?:°C?|C|摄氏度|度)$/i, '')
    .replace(/,(?=\d$)/, '.');
  return parseTypedNumber(text);
}
