import { IMPORT_RATIO_LIMITS } from '@coldchain/contract';
import {
  addMs,
  DAY,
  formatChinaDate,
  GOODS_CATEGORIES,
  SERVICE_TYPES,
  SLOT_DURATION,
  TEMP_BANDS,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import isEqual from 'lodash/isEqual';
import times from 'lodash/times';
import unionWith from 'lodash/unionWith';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentType, ReactNode } from 'react';

import { useServerTime } from '../../../api/server-clock';
import { defineStrings } from '../../../i18n/define-strings';
import { useErrorStrings } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { useTerms } from '../../../i18n/terms';
import { useAppNavigation } from '../../../navigation/routes';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { LinkRow } from '../../../ui/rows';
import { FieldError } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useOrderText } from '../../orders/order-text';
import { getDayStart, useDayLabel } from '../../orders/window-text';
import { useFieldNames } from '../strings';
import { formatPickupHours } from './answer-text';
import type { AbsentField, Answers } from './answers';

const DAY_COUNT = 30;

const useStrings = defineStrings({
  required: { en: 'Choose one', zh: '请选择' },
  addPickup: { en: 'Add pickup address', zh: '填写装货地址' },
  kg: { en: 'kg', zh: '公斤' },
  kgPerM3: { en: 'Weight of one cubic meter', zh: '每方约重' },
  kgPerM3Hint: {
    en: "Gives each row's volume from its weight. Volume can change the truck and the price.",
    zh: '按重量折算每单的体积，体积会影响车型和运费。',
  },
  kgPerPiece: { en: 'Weight of one piece', zh: '每件约重' },
  kgPerPieceHint: { en: "Gives each row's pieces from its weight.", zh: '按重量折算每单的件数。' },
  ratioInvalid: {
    en: 'Enter a number from {{min}} to {{max}}',
    zh: '请输入 {{min}} 至 {{max}} 的数字',
  },
});

interface InputProps {
  field: AbsentField;
  answers: Answers;
  hasError: boolean;
  onChange: (changes: Partial<Answers>) => void;
}

function PickupInput({ answers: { pickup }, hasError }: InputProps): ReactNode {
  const t = useStrings();
  const { formatRegion } = useFormat();
  const navigation = useAppNavigation();

  return (
    <>
      <LinkRow
        icon={MapPin}
        label={pickup ? `${formatRegion(pickup)} ${pickup.text}` : t('addPickup')}
        detail={pickup && `${pickup.contactName} ${pickup.contactPhone}`}
        onPress={() => navigation.navigate('ImportPickup')}
      />
      <FieldError>{hasError && t('required')}</FieldError>
    </>
  );
}

function DateInput({ field, answers, hasError, onChange }: InputProps): ReactNode {
  const errorStrings = useErrorStrings();
  const formatDayLabel = useDayLabel();
  const now = useServerTime();
  const days = times(DAY_COUNT, (index) => addMs(now, index * DAY));

  return (
    <>
      <ChipGroup
        scrollable
        label={useFieldNames()(field)}
        options={days.map((day) => ({ value: formatChinaDate(day), label: formatDayLabel(day) }))}
        value={answers.pickupDate}
        onChange={(pickupDate) => onChange({ pickupDate })}
      />
      <FieldError>{hasError && errorStrings('window_in_past')}</FieldError>
    </>
  );
}

function HoursInput({ field, answers: { pickupHours }, onChange }: InputProps): ReactNode {
  const dayStart = getDayStart(useServerTime());
  const slots = times(DAY / SLOT_DURATION, (index) => ({
    startTime: formatClockTime(addMs(dayStart, index * SLOT_DURATION)),
    endTime: formatClockTime(addMs(dayStart, (index + 1) * SLOT_DURATION)),
  }));
  const choices = unionWith(slots, pickupHours && [pickupHours], isEqual);

  return (
    <ChipGroup
      scrollable
      label={useFieldNames()(field)}
      options={choices.map((value) => ({ value, label: formatPickupHours(value) }))}
      value={choices.find((hours) => isEqual(hours, pickupHours))}
      onChange={(hours) => onChange({ pickupHours: hours })}
    />
  );
}

function ChoiceInput({ field, answers, hasError, onChange }: InputProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { formatBand } = useOrderText();
  const optionsByField = {
    serviceType: SERVICE_TYPES.map((value) => ({ value, label: terms(value) })),
    tempBand: TEMP_BANDS.map((value) => ({ value, label: formatBand(value) })),
    goodsCategory: GOODS_CATEGORIES.map((value) => ({ value, label: terms(value) })),
  };
  const name = field as keyof typeof optionsByField;

  return (
    <>
      <ChipGroup<string>
        label={useFieldNames()(name)}
        options={optionsByField[name]}
        value={answers[name]}
        onChange={(value) => onChange({ [name]: value })}
      />
      <FieldError>{hasError && t('required')}</FieldError>
    </>
  );
}

function RatioInput({ field, answers, hasError, onChange }: InputProps): ReactNode {
  const t = useStrings();
  const name = field === 'pieces' ? 'kgPerPiece' : 'kgPerM3';

  return (
    <TextField
      label={t(name)}
      unit={t('kg')}
      hint={t(`${name}Hint`)}
      inputMode="decimal"
      value={answers[name]}
      onChangeText={(text) => onChange({ [name]: text })}
      error={hasError && t('ratioInvalid', IMPORT_RATIO_LIMITS[name])}
    />
  );
}

const INPUTS: Record<AbsentField, ComponentType<InputProps>> = {
  pickup: PickupInput,
  pickupDate: DateInput,
  pickupHours: HoursInput,
  serviceType: ChoiceInput,
  tempBand: ChoiceInput,
  goodsCategory: ChoiceInput,
  volumeM3: RatioInput,
  pieces: RatioInput,
};

export function AbsentFieldCard(props: InputProps): ReactNode {
  const fieldNames = useFieldNames();
  const Input = INPUTS[props.field];

  return (
    <Card title={fieldNames(props.field)}>
      <Input {...props} />
    </Card>
  );
}
