import { parseValue, warehouseFields } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { TextField } from '../../../ui/text-field';
import { useDraft, useUpdateDraft } from '../draft';

const SCHEMAS = {
  warehouseName: warehouseFields.name,
  appointmentNo: warehouseFields.appointmentNo,
};

const useStrings = defineStrings({
  warehouseName: { en: 'Warehouse name', zh: '仓库名称' },
  warehouseNameInvalid: {
    en: 'Enter the warehouse name, in 100 characters or fewer',
    zh: '请填写仓库名称（100 字以内）',
  },
  appointmentNo: { en: 'Appointment number', zh: '预约单号' },
  appointmentNoInvalid: {
    en: 'Enter the appointment number, in 60 characters or fewer',
    zh: '请填写预约单号（60 字以内）',
  },
});

interface WarehouseFieldProps {
  name: keyof typeof SCHEMAS;
  showErrors: boolean;
}

export function WarehouseField({ name, showErrors }: WarehouseFieldProps): ReactNode {
  const t = useStrings();
  const value = useDraft()[name];
  const updateDraft = useUpdateDraft();

  return (
    <TextField
      label={t(name)}
      value={value}
      onChangeText={(text) => updateDraft({ [name]: text })}
      error={showErrors && !parseValue(SCHEMAS[name], value) && t(`${name}Invalid`)}
    />
  );
}
