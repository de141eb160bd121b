import { MAX_MEMBER_NAME_LENGTH } from '@coldchain/contract';
import { ROLES, type Role } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { ChoiceCard } from '../../ui/choice-card';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useColleagueStrings } from './strings';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function NameField({
  value,
  onChange,
  isInvalid,
}: FieldProps<string> & { isInvalid: boolean }): ReactNode {
  const t = useColleagueStrings();

  return (
    <TextField
      label={t('name')}
      value={value}
      onChangeText={onChange}
      error={isInvalid && t('nameInvalid', { max: MAX_MEMBER_NAME_LENGTH })}
      autoComplete="off"
    />
  );
}

export function RoleField({ value, onChange }: FieldProps<Role>): ReactNode {
  const t = useColleagueStrings();

  return (
    <Column role="radiogroup" aria-label={t('role')} gap="sm">
      <Caption bold>{t('role')}</Caption>
      {ROLES.map((role) => (
        <ChoiceCard key={role} isNested isSelected={role === value} onPress={() => onChange(role)}>
          <Column fill>
            <Text bold>{t(role)}</Text>
            <Caption>{t(`${role}Detail`)}</Caption>
          </Column>
        </ChoiceCard>
      ))}
    </Column>
  );
}
