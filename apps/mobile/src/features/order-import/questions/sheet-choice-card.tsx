import { useAtomValue } from 'jotai';
import isEmpty from 'lodash/isEmpty';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { ErrorBanner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { rowEditsAtom } from '../import-state';
import { useStartImport } from '../read-sheet';
import type { SheetProps } from '../require-sheet';

const useStrings = defineStrings({
  title: { en: 'Which sheet of the file?', zh: '导入哪个工作表？' },
});

/** Another sheet starts a new import, so the choice ends with the first edit or submission. */
export function SheetChoiceCard({ sheet, file }: SheetProps): ReactNode {
  const t = useStrings();
  const { mutate, isPending, variables, error } = useStartImport();
  const edits = useAtomValue(rowEditsAtom);
  if (sheet.sheetNames.length < 2 || !isEmpty(edits)) return null;

  return (
    <Card title={t('title')}>
      <ChipGroup
        label={t('title')}
        options={sheet.sheetNames.map((value) => ({ value, label: value }))}
        value={isPending ? variables.sheetName : sheet.sheetName}
        onChange={(sheetName) => mutate({ loadFile: () => file, sheetName })}
      />
      <ErrorBanner error={error} />
    </Card>
  );
}
