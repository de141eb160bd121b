import {
  importRatioFields,
  parseValue,
  type ColumnAnswers,
  type ImportDefaults,
  type Order,
  type OrderImport,
} from '@coldchain/contract';
import {
  addMs,
  DAY,
  formatChinaDate,
  parseChinaDate,
  parseTypedNumber,
  type Instant,
} from '@coldchain/domain';
import pick from 'lodash/pick';
import round from 'lodash/round';

import { createAccountAtomFamily, selectCurrentAtom } from '../../../api/account-storage';
import { toAddress } from '../../booking/draft-addresses';

export type AbsentField = OrderImport['absentFields'][number];
type SheetQuestions = OrderImport & { pickupDate?: string };

/** The ratios hold what the user typed, valid or not. */
export interface Answers extends Omit<ImportDefaults, 'kgPerM3' | 'kgPerPiece'> {
  kgPerM3: string;
  kgPerPiece: string;
  pickupDate: string;
  columnAnswers: ColumnAnswers;
}

const DEFAULT_NAMES = {
  pickup: 'pickup',
  pickupHours: 'pickupHours',
  serviceType: 'serviceType',
  tempBand: 'tempBand',
  goodsCategory: 'goodsCategory',
  volumeM3: 'kgPerM3',
  pieces: 'kgPerPiece',
} as const satisfies Partial<Record<AbsentField, keyof ImportDefaults>>;

/** At `kgPerM3`, a line's default rates charge by the actual weight. */
const SUGGESTED_DEFAULTS = {
  serviceType: 'dedicated',
  pickupHours: { startTime: '09:00', endTime: '12:00' },
  kgPerM3: 400,
  kgPerPiece: 20,
} satisfies ImportDefaults;

export const getEnteredAnswersAtom = createAccountAtomFamily<Partial<Answers>>(
  'import-answers-v1',
  {},
);
export const enteredAnswersAtom = selectCurrentAtom(getEnteredAnswersAtom);

function listUnansweredFields({
  absentFields,
  defaults,
  pickupDate,
}: SheetQuestions): AbsentField[] {
  return absentFields.filter((field) =>
    field === 'pickupDate' ? !pickupDate : !defaults[DEFAULT_NAMES[field]],
  );
}

export function needsAnswers(sheet: SheetQuestions): boolean {
  return sheet.questions.length > 0 || listUnansweredFields(sheet).length > 0;
}

function toDefaults(order: Order): ImportDefaults {
  return {
    ...pick(order, 'serviceType', 'tempBand', 'goodsCategory'),
    pickup: toAddress(order.pickup),
    kgPerM3: round(order.weightKg / order.volumeM3),
    kgPerPiece: round(order.weightKg / order.pieces, 1),
  };
}

/** Prefers the saved defaults, then the values of `usualOrder`. */
export function suggestAnswers(
  { defaults, pickupDate }: SheetQuestions,
  usualOrder: Order | undefined,
  now: Instant,
): Answers {
  const values = { ...SUGGESTED_DEFAULTS, ...(usualOrder && toDefaults(usualOrder)), ...defaults };
  return {
    ...values,
    kgPerM3: String(values.kgPerM3),
    kgPerPiece: String(values.kgPerPiece),
    pickupDate: pickupDate ?? formatChinaDate(addMs(now, DAY)),
    columnAnswers: {},
  };
}

/** Changes only the defaults that the user was shown. One is undefined while its input is invalid. */
export function parseDefaults(sheet: SheetQuestions, answers: Answers): ImportDefaults {
  const values = {
    ...answers,
    kgPerM3: parseValue(importRatioFields.kgPerM3, parseTypedNumber(answers.kgPerM3)),
    kgPerPiece: parseValue(importRatioFields.kgPerPiece, parseTypedNumber(answers.kgPerPiece)),
  };
  const shownNames = Object.values(pick(DEFAULT_NAMES, sheet.absentFields));
  return { ...sheet.defaults, ...pick(values, shownNames) };
}

export function listInvalidFields(
  sheet: SheetQuestions,
  answers: Answers,
  now: Instant,
): AbsentField[] {
  const hours = sheet.absentFields.includes('pickupHours') ? answers.pickupHours : undefined;
  const isInFuture = parseChinaDate(`${answers.pickupDate}T${hours?.startTime ?? '23:59'}Z`) > now;

  return listUnansweredFields({
    ...sheet,
    defaults: parseDefaults(sheet, answers),
    pickupDate: isInFuture ? answers.pickupDate : undefined,
  });
}
