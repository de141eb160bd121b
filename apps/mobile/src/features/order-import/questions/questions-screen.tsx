import type { ColumnMeaning } from '@coldchain/contract';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';

import { useServerTime } from '../../../api/server-clock';
import { defineStrings } from '../../../i18n/define-strings';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Screen } from '../../../ui/screen';
import { SubmitButton } from '../../../ui/submit-button';
import { useFrequentRoutes } from '../../home/queries';
import type { Sheet } from '../import-state';
import { useApplyAnswers } from '../read-sheet';
import type { SheetProps } from '../require-sheet';
import { AbsentFieldCard } from './absent-field-card';
import {
  enteredAnswersAtom,
  listInvalidFields,
  needsAnswers,
  parseDefaults,
  suggestAnswers,
  type Answers,
} from './answers';
import { ColumnQuestionCard, ColumnsCard } from './column-cards';
import { SheetChoiceCard } from './sheet-choice-card';

const useStrings = defineStrings({
  title: { en: 'Complete the sheet', zh: '补充表格信息' },
  absent: { en: 'The sheet does not say these', zh: '表格里没有以下信息' },
  absentDetail: {
    en: 'Check the suggestions. They apply to every row, and all but the day are kept for next time.',
    zh: '请核对预填内容。它们将用于每一行，除日期外下次自动沿用。',
  },
  submit: { en: 'See prices', zh: '查看运费' },
});

export function QuestionsScreen({ sheet, file }: SheetProps): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const usualOrder = useFrequentRoutes().data?.[0]?.latestOrder;
  const [enteredAnswers, setEnteredAnswers] = useAtom(enteredAnswersAtom);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const reading = useApplyAnswers(sheet, file);

  const answers = { ...suggestAnswers(sheet, usualOrder, now), ...enteredAnswers };
  const { columnAnswers } = answers;
  const invalidFields = listInvalidFields(sheet, answers, now);
  const showErrors = failedAttemptCount > 0;

  function changeAnswers(changes: Partial<Answers>): void {
    setEnteredAnswers({ ...enteredAnswers, ...changes });
  }

  function answerColumn(letter: string, meaning: ColumnMeaning): void {
    changeAnswers({ columnAnswers: { ...columnAnswers, [letter]: meaning } });
  }

  // An answer can raise a new question, as when the only volume column is ignored.
  function openPreview(newSheet: Sheet): void {
    if (!needsAnswers(newSheet)) navigation.popTo('ImportPreview');
  }

  function submitAnswers(): void {
    const hasOpenQuestion = sheet.questions.some(({ letter }) => !columnAnswers[letter]);
    if (hasOpenQuestion || invalidFields.length > 0) {
      return setFailedAttemptCount(failedAttemptCount + 1);
    }
    const pickupDate = sheet.absentFields.includes('pickupDate') ? answers.pickupDate : undefined;
    const defaults = parseDefaults(sheet, answers);
    reading.mutate({ columnAnswers, pickupDate, defaults }, { onSuccess: openPreview });
  }

  return (
    <Screen
      title={t('title')}
      failedAttemptCount={failedAttemptCount}
      footer={<SubmitButton label={t('submit')} mutation={reading} onPress={submitAnswers} />}
    >
      <SheetChoiceCard sheet={sheet} file={file} />
      {sheet.questions.map((question) => (
        <ColumnQuestionCard
          key={question.letter}
          question={question}
          answers={columnAnswers}
          showErrors={showErrors}
          onAnswer={answerColumn}
        />
      ))}
      {sheet.absentFields.length > 0 && (
        <Banner tone="primary" title={t('absent')} detail={t('absentDetail')} />
      )}
      {sheet.absentFields.map((field) => (
        <AbsentFieldCard
          key={field}
          field={field}
          answers={answers}
          hasError={showErrors && invalidFields.includes(field)}
          onChange={changeAnswers}
        />
      ))}
      <ColumnsCard columns={sheet.columns} answers={columnAnswers} onAnswer={answerColumn} />
    </Screen>
  );
}
