import type { ImportProblem } from '@coldchain/contract';
import truncate from 'lodash/truncate';

import { defineStrings } from '../../../i18n/define-strings';
import { useErrorText } from '../../../i18n/error-text';
import { useBookingStrings } from '../../booking/strings';
import { useRouteProblemText } from '../../orders/route-problem-text';
import { useFieldNames } from '../strings';
import type { RowProblem } from './row-problems';

const MAX_QUOTED_LENGTH = 40;

const useStrings = defineStrings({
  quotedField: { en: '{{field}} “{{cellText}}”', zh: '{{field}}“{{cellText}}”' },
  missing: { en: '{{field}} is missing', zh: '缺少{{field}}' },
  unreadable: { en: '{{subject}} could not be read', zh: '{{subject}}无法识别' },
  unreadablePhone: { en: '{{subject}} is not an 11-digit number', zh: '{{subject}}不是 11 位号码' },
  unit_unknown: { en: '{{subject}} has no clear unit', zh: '{{subject}}单位不明' },
  out_of_range: { en: '{{subject}} is outside the limits', zh: '{{subject}}超出允许范围' },
  conflicting: { en: '{{subject}} is contradictory', zh: '{{subject}}前后矛盾' },
  merged_quantity: {
    en: "{{subject}} spans several rows. Enter this row's share.",
    zh: '{{subject}}是多行合并的，请填写本行的数量',
  },
  window_in_past: { en: '{{subject}} has passed', zh: '{{subject}}已过' },
  window_reversed: { en: '{{subject}} ends before it starts', zh: '{{subject}}结束早于开始' },
  window_too_far: { en: '{{subject}} is over 90 days away', zh: '{{subject}}超过 90 天' },
  incomplete: { en: '{{step}}: something is missing or not valid', zh: '{{step}}不完整或有误' },
});

export function useProblemText(): (problem: RowProblem) => string {
  const t = useStrings();
  const fieldNames = useFieldNames();
  const bookingStrings = useBookingStrings();
  const describeError = useErrorText();
  const describeRouteProblem = useRouteProblemText();

  function describeCell({ code, field: name, addressField, cellText }: ImportProblem): string {
    const isAddressPart = (name === 'pickup' || name === 'stops') && addressField;
    const field = fieldNames(isAddressPart ? `${name}_${addressField}` : name);
    const subject = cellText
      ? t('quotedField', { field, cellText: truncate(cellText, { length: MAX_QUOTED_LENGTH }) })
      : field;
    if (addressField === 'contactPhone' && cellText) return t('unreadablePhone', { subject });
    return t([code, 'unreadable'], { field, subject });
  }

  return ({ step, cell, error }) => {
    if (cell) return describeCell(cell);
    if (!error) return t('incomplete', { step: bookingStrings(step) });

    const { routeProblem } = error.details;
    return routeProblem && 'end' in routeProblem
      ? describeRouteProblem(routeProblem)
      : describeError(error);
  };
}
