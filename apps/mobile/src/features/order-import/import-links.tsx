import { useAtomValue } from 'jotai';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { sheetAtom } from './import-state';
import { needsAnswers } from './questions/answers';
import { useImportStrings } from './strings';

export function ImportLink(): ReactNode {
  const t = useImportStrings();
  const navigation = useAppNavigation();

  return (
    <Card>
      <LinkRow
        icon={FileSpreadsheet}
        label={t('importOrders')}
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}

/** Renders nothing unless an import is unfinished. */
export function UnfinishedImportCard(): ReactNode {
  const t = useImportStrings();
  const navigation = useAppNavigation();
  const sheet = useAtomValue(sheetAtom);
  if (!sheet) return null;

  const screenName = needsAnswers(sheet) ? 'ImportQuestions' : 'ImportPreview';
  return (
    <Card>
      <LinkRow
        icon={FileSpreadsheet}
        label={t('resume')}
        detail={t('rowCount', { count: sheet.rows.length })}
        onPress={() => navigation.navigate(screenName, undefined, { pop: true })}
      />
    </Card>
  );
}
