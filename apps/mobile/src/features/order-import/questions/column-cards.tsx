import {
  COLUMN_MEANINGS,
  type ColumnAnswers,
  type ColumnMeaning,
  type OrderImport,
} from '@coldchain/contract';
import { COLUMN_TERMS } from '@coldchain/presentation';
import { Fragment, useState, type ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { Dialog } from '../../../ui/dialog';
import { Divider } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { Caption, FieldError } from '../../../ui/text';

const useColumnTerms = defineStrings(COLUMN_TERMS);

const useStrings = defineStrings({
  meaning: { en: 'What is in column {{name}}?', zh: '{{name}} 列是什么内容？' },
  unit: { en: 'Which unit is column {{name}} in?', zh: '{{name}} 列的单位是什么？' },
  samples: { en: 'It says: {{samples}}', zh: '表格内容：{{samples}}' },
  required: { en: 'Choose one', zh: '请选择' },
  columns: { en: 'How the columns were read', zh: '各列识别结果' },
});

type SheetColumn = Pick<OrderImport['columns'][number], 'letter' | 'heading' | 'samples'>;

interface AnswerProps {
  answers: ColumnAnswers;
  onAnswer: (letter: string, meaning: ColumnMeaning) => void;
}

interface MeaningChoiceProps extends Pick<AnswerProps, 'onAnswer'> {
  column: SheetColumn;
  options: readonly ColumnMeaning[];
  value: ColumnMeaning | null | undefined;
}

function formatColumnName({ letter, heading }: SheetColumn): string {
  return heading ? `${letter} “${heading}”` : letter;
}

function MeaningChoice({ column, options, value, onAnswer }: MeaningChoiceProps): ReactNode {
  const t = useStrings();
  const columnTerms = useColumnTerms();

  return (
    <>
      <Caption numberOfLines={3}>{t('samples', { samples: column.samples.join(' · ') })}</Caption>
      <ChipGroup
        label={formatColumnName(column)}
        options={options.map((meaning) => ({ value: meaning, label: columnTerms(meaning) }))}
        value={value}
        onChange={(meaning) => onAnswer(column.letter, meaning)}
      />
    </>
  );
}

export function ColumnQuestionCard({
  question,
  answers,
  showErrors,
  onAnswer,
}: AnswerProps & { question: OrderImport['questions'][number]; showErrors: boolean }): ReactNode {
  const t = useStrings();
  const value = answers[question.letter];

  return (
    <Card title={t(question.kind, { name: formatColumnName(question) })}>
      <MeaningChoice
        column={question}
        options={question.options}
        value={value}
        onAnswer={onAnswer}
      />
      <FieldError>{showErrors && !value && t('required')}</FieldError>
    </Card>
  );
}

/** Lets the user correct a column that the server or an earlier answer has settled. */
export function ColumnsCard({
  columns,
  answers,
  onAnswer,
}: AnswerProps & Pick<OrderImport, 'columns'>): ReactNode {
  const t = useStrings();
  const columnTerms = useColumnTerms();
  const [openLetter, setOpenLetter] = useState<string>();
  const settledColumns = columns.flatMap(({ meaning, ...column }) =>
    meaning ? [{ ...column, meaning: answers[column.letter] ?? meaning }] : [],
  );
  const openColumn = settledColumns.find(({ letter }) => letter === openLetter);
  const closeDialog = (): void => setOpenLetter(undefined);
  if (settledColumns.length === 0) return null;

  function chooseMeaning(letter: string, meaning: ColumnMeaning): void {
    onAnswer(letter, meaning);
    closeDialog();
  }

  return (
    <Card title={t('columns')}>
      {settledColumns.map((column) => (
        <Fragment key={column.letter}>
          <Divider />
          <LinkRow
            label={formatColumnName(column)}
            detail={columnTerms(column.meaning)}
            onPress={() => setOpenLetter(column.letter)}
          />
        </Fragment>
      ))}
      {openColumn && (
        <Dialog title={t('meaning', { name: formatColumnName(openColumn) })} onClose={closeDialog}>
          <MeaningChoice
            column={openColumn}
            options={COLUMN_MEANINGS}
            value={openColumn.meaning}
            onAnswer={chooseMeaning}
          />
        </Dialog>
      )}
    </Card>
  );
}
