import {
  findTempRangeProblem,
  getBandForRange,
  MAX_RANGE_CELSIUS,
  MIN_RANGE_CELSIUS,
  MIN_RANGE_WIDTH_CELSIUS,
} from '@coldchain/domain';
import { formatTempLimits } from '@coldchain/presentation';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import { useLanguage } from '../../../i18n/language';
import { useTerms } from '../../../i18n/terms';
import { Column, Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import type { TypedTempRange } from '../draft';
import { parseTempRange } from '../draft-temp-target';

const FIELDS = ['minCelsius', 'maxCelsius'] as const;

/** No number pad of iOS has a minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

const useStrings = defineStrings({
  minCelsius: { en: 'Lowest', zh: '最低温度' },
  maxCelsius: { en: 'Highest', zh: '最高温度' },
  noLimit: { en: 'None', zh: '不限' },
  malformed: { en: 'Enter a number such as 13.5 or −22', zh: '请输入数字，如 13.5 或 −22' },
  unsupported: { en: 'Trucks can hold {{limits}}', zh: '车辆可控温范围为 {{limits}}' },
  required: { en: 'Needed unless the highest is below 0°C', zh: '零上温区须填最低温度' },
  too_narrow: {
    en: 'Must be at least {{width}}°C above the lowest',
    zh: '须比最低温度至少高 {{width}}°C',
  },
  example: { en: 'For example, 12–15°C for bananas.', zh: '例如香蕉为 12–15°C。' },
  effect: {
    en: 'Alerts and reports follow this range. Priced and matched as {{band}}.',
    zh: '温度告警和报告以此温区为准，按{{band}}计费和派车。',
  },
});

interface TempRangeFieldsProps {
  value: TypedTempRange;
  onChange: (value: TypedTempRange) => void;
  showErrors: boolean;
}

export function TempRangeFields({ value, onChange, showErrors }: TempRangeFieldsProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const language = useLanguage();
  const range = parseTempRange(value);
  const problem = findTempRangeProblem(range);
  const limits = formatTempLimits({ min: MIN_RANGE_CELSIUS, max: MAX_RANGE_CELSIUS }, language);

  return (
    <>
      <Row gap="md" style={styles.fields}>
        {FIELDS.map((field) => (
          <Column key={field} fill>
            <TextField
              label={t(field)}
              unit="°C"
              keyboardType={SIGNED_KEYBOARD_TYPE}
              autoCorrect={false}
              selectTextOnFocus
              placeholder={problem ? undefined : t('noLimit')}
              value={value[field]}
              onChangeText={(text) => onChange({ ...value, [field]: text })}
              error={
                showErrors &&
                problem?.field === field &&
                t(problem.code, { limits, width: MIN_RANGE_WIDTH_CELSIUS })
              }
            />
          </Column>
        ))}
      </Row>
      <Caption>
        {problem ? t('example') : t('effect', { band: terms(getBandForRange(range)) })}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
