import { parseValue, pastedTextField, type ParsedAddress } from '@coldchain/contract';
import { MAX_PASTED_TEXT_LENGTH } from '@coldchain/domain';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useApi } from '../../api/services';
import { defineStrings } from '../../i18n/define-strings';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/text-field';
import { ParseResult } from './parse-result';

const useStrings = defineStrings({
  title: { en: 'Paste a message', zh: '粘贴识别' },
  placeholder: {
    en: 'Name, phone and Chinese address, in any order',
    zh: '粘贴整段文字，自动识别姓名、电话和地址',
  },
  paste: { en: 'Paste from clipboard', zh: '粘贴并识别' },
  parse: { en: 'Fill in the fields', zh: '识别并填写' },
  tooLong: { en: 'Use {{max}} characters or fewer', zh: '请控制在 {{max}} 字以内' },
  clipboardEmpty: {
    en: 'No text could be read from the clipboard. Paste into the box instead.',
    zh: '未读取到剪贴板文字，请直接粘贴到输入框。',
  },
});

interface PasteCardProps {
  text: string;
  /** Whether the form has a city or a market. */
  hasPlace: boolean;
  onChangeText: (text: string) => void;
  onParse: (parsed: ParsedAddress) => void;
  onAddToStreet: (piece: string) => void;
}

export function PasteCard(props: PasteCardProps): ReactNode {
  const { text, hasPlace, onChangeText, onParse, onAddToStreet } = props;
  const t = useStrings();
  const api = useApi();
  const [inputError, setInputError] = useState<'tooLong' | 'clipboardEmpty' | null>(null);
  const parsing = useMutation({
    mutationFn: (message: string) => api.parseAddress({ body: { text: message } }),
  });

  function changeText(message: string): void {
    parsing.reset();
    setInputError(null);
    onChangeText(message);
  }

  function parseMessage(message: string): void {
    if (!parseValue(pastedTextField, message)) return setInputError('tooLong');
    Keyboard.dismiss();
    parsing.mutate(message, { onSuccess: onParse });
  }

  async function pasteFromClipboard(): Promise<void> {
    // A denied permission gives '' on iOS and rejects in a browser.
    const message = await getStringAsync().catch(() => '');
    if (message.trim() === '') return setInputError('clipboardEmpty');
    changeText(message);
    parseMessage(message);
  }

  const action =
    text.trim() === ''
      ? { label: t('paste'), icon: ClipboardPaste, onPress: () => void pasteFromClipboard() }
      : { label: t('parse'), icon: ScanText, onPress: () => parseMessage(text) };

  return (
    <Card>
      <TextField
        multiline
        label={t('title')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        error={inputError && t(inputError, { max: MAX_PASTED_TEXT_LENGTH })}
      />
      <ErrorBanner error={parsing.error} />
      {parsing.data ? (
        <ParseResult parsed={parsing.data} hasPlace={hasPlace} onAddToStreet={onAddToStreet} />
      ) : (
        <Button {...action} variant="tinted" isLoading={parsing.isPending} />
      )}
    </Card>
  );
}
