import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { defineStrings } from '../i18n/define-strings';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { useShowToast } from './toast';

const useStrings = defineStrings({
  copy: { en: 'Copy {{value}}', zh: '复制 {{value}}' },
  copied: { en: 'Copied {{value}}', zh: '已复制 {{value}}' },
  failed: { en: 'Could not copy. Select the text instead.', zh: '复制失败，请长按文字选择。' },
});

/** Returns a function that copies `text`. Its toast calls the text `name`. */
export function useCopyText(): (text: string, name?: string) => Promise<void> {
  const t = useStrings();
  const showToast = useShowToast();

  return async (text, name = text) => {
    if (await setStringAsync(text))
      showToast({ tone: 'success', title: t('copied', { value: name }) });
    else showToast({ tone: 'warning', title: t('failed') });
  };
}

export interface CopyRowProps {
  label: string;
  value: string;
  /** Shown in place of `value`. */
  displayValue?: string;
}

export function CopyRow({ label, value, displayValue = value }: CopyRowProps): ReactNode {
  const t = useStrings();
  const copyText = useCopyText();

  return (
    <Row>
      <Column fill>
        <Caption>{label}</Caption>
        <Text bold selectable>
          {displayValue}
        </Text>
      </Column>
      <IconButton
        label={t('copy', { value })}
        icon={Copy}
        color="primary"
        onPress={() => void copyText(value)}
      />
    </Row>
  );
}
