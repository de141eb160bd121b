import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { defineStrings } from '../i18n/define-strings';
import { IconButton } from './button';
import { TextField } from './text-field';

const useStrings = defineStrings({ clear: { en: 'Clear the search', zh: '清除搜索' } });

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'autoFocus' | 'onSubmitEditing'
> {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const t = useStrings();
  const clearButton = (
    <IconButton
      label={t('clear')}
      icon={X}
      color="neutral"
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      {...props}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={props.value !== '' && clearButton}
    />
  );
}
