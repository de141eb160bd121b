import { MAX_IMPORT_ROWS } from '@coldchain/contract';
import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useAtom, useAtomValue } from 'jotai';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { mayHaveSucceeded } from '../../api/outcome';
import { useApi } from '../../api/services';
import { useCommonStrings } from '../../i18n/common-strings';
import { defineStrings } from '../../i18n/define-strings';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { pickFile } from '../../platform/open-file';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ShareFileButton } from '../../ui/share-file-button';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { UnfinishedImportCard } from './import-links';
import { sheetAtom, type Sheet, type SheetFile } from './import-state';
import { incomingFileAtom } from './incoming-file';
import { needsAnswers } from './questions/answers';
import { encodeFile, encodePastedRows, useStartImport } from './read-sheet';
import { useImportStrings } from './strings';

const useStrings = defineStrings({
  headline: { en: 'Book up to {{max}} orders from a sheet', zh: '一张表格，最多下 {{max}} 单' },
  detail: {
    en: 'Use your own .xlsx file, with one order per row. You see every price before you book.',
    zh: '直接用您自己的 .xlsx 表格，每行一单。下单前可核对每一单的运费。',
  },
  chatTitle: { en: 'Is the file in a chat?', zh: '表格在微信或钉钉里？' },
  chatDetail: {
    en: 'Open it there, choose Open with another app, and pick this app.',
    zh: '点开文件，选择“用其他应用打开”，再选本应用。',
  },
  template: { en: 'Get the template', zh: '获取模板' },
  templateName: { en: 'Order template.xlsx', zh: '批量下单模板.xlsx' },
  chooseFile: { en: 'Choose a file', zh: '选择文件' },
  paste: { en: 'Paste copied rows', zh: '粘贴表格内容' },
  clipboardEmpty: {
    en: 'No text could be read from the clipboard. Copy the rows with their headings, and allow pasting.',
    zh: '未读取到剪贴板文字。请连同表头一起复制，并允许粘贴。',
  },
  replaceTitle: {
    en: 'A new sheet replaces your unfinished import',
    zh: '新表格将替换未完成的批量下单',
  },
  replace: { en: 'Import the new file', zh: '导入新文件' },
});

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const importStrings = useImportStrings();
  const api = useApi();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const hasUnfinishedImport = useAtomValue(sheetAtom) !== null;
  const [incomingFile, setIncomingFile] = useAtom(incomingFileAtom);
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const reading = useStartImport();

  function openSheet(sheet: Sheet): void {
    const hasQuestions = needsAnswers(sheet) || sheet.sheetNames.length > 1;
    navigation.popTo(hasQuestions ? 'ImportQuestions' : 'ImportPreview');
  }

  function startImport(loadFile: () => SheetFile | Promise<SheetFile>): void {
    reading.mutate({ loadFile }, { onSuccess: openSheet });
  }

  async function importPickedFile(): Promise<void> {
    setIsClipboardEmpty(false);
    const file = await pickFile();
    if (file) startImport(() => encodeFile(file));
  }

  async function importPastedRows(): Promise<void> {
    // A denied permission gives '' on iOS and rejects in a browser.
    const text = await getStringAsync().catch(() => '');
    const isEmpty = text.trim() === '';
    setIsClipboardEmpty(isEmpty);

    if (isEmpty) reading.reset();
    else startImport(() => encodePastedRows(text));
  }

  function importIncomingFile(): void {
    if (incomingFile) startImport(() => encodeFile(incomingFile.openFile()));
  }

  const handleIncomingFile = useEffectEvent(() => {
    if (!hasUnfinishedImport) importIncomingFile();
  });
  useEffect(() => {
    if (incomingFile && isFocused) handleIncomingFile();
  }, [incomingFile, isFocused]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        setIncomingFile(null);
        incomingFile?.releaseFile();
      }),
    [navigation, incomingFile, setIncomingFile],
  );

  const isFileRefused = reading.isError && !mayHaveSucceeded(reading.error);
  const footer =
    incomingFile && !isFileRefused ? (
      <SubmitButton
        label={reading.isError ? common('retry') : t('replace')}
        mutation={reading}
        onPress={importIncomingFile}
      />
    ) : (
      <>
        {isClipboardEmpty && <Banner tone="danger" title={t('clipboardEmpty')} />}
        <SubmitButton
          label={t('chooseFile')}
          mutation={reading}
          onPress={() => void importPickedFile()}
        />
        <Button
          variant="tinted"
          icon={ClipboardPaste}
          label={t('paste')}
          disabled={reading.isPending}
          onPress={() => void importPastedRows()}
        />
      </>
    );

  return (
    <Screen title={importStrings('importOrders')} footer={footer}>
      {hasUnfinishedImport && <Banner tone="warning" title={t('replaceTitle')} />}
      <UnfinishedImportCard />
      <Card>
        <Row gap="md">
          <IconTile icon={FileSpreadsheet} />
          <Text bold>{t('headline', { max: MAX_IMPORT_ROWS })}</Text>
        </Row>
        <Text color="neutral">{t('detail')}</Text>
        <Divider />
        <Column gap="xs">
          <Text>{t('chatTitle')}</Text>
          <Caption>{t('chatDetail')}</Caption>
        </Column>
      </Card>
      <ShareFileButton
        variant="plain"
        icon={Download}
        label={t('template')}
        fileName={t('templateName')}
        fetchFile={() => api.getImportTemplate({ query: { language } })}
      />
    </Screen>
  );
}
