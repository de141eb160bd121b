import type { ReactNode } from 'react';

import { TextField } from '../../ui/text-field';
import { useInvoiceStrings } from './strings';

interface EmailFieldProps {
  value: string;
  hint?: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function EmailField({ isInvalid, ...props }: EmailFieldProps): ReactNode {
  const t = useInvoiceStrings();

  return (
    <TextField
      {...props}
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      error={isInvalid && t('emailInvalid')}
    />
  );
}
