/** A link or the browser's history can open a screen of an import that has ended. */
import { useAtomValue } from 'jotai';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ComponentType, ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import {
  sheetAtom,
  sheetFileAtom,
  type Sheet,
  type SheetFile,
  type SheetRow,
} from './import-state';
import { useImportStrings } from './strings';

const useStrings = defineStrings({
  ended: { en: 'This import has ended', zh: '本次批量下单已结束' },
});

export interface SheetProps {
  sheet: Sheet;
  file: SheetFile;
}

function EndedImportScreen(): ReactNode {
  const t = useStrings();
  const title = useImportStrings()('importOrders');
  const navigation = useAppNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('ended')}
        action={{ label: title, onPress: () => navigation.replace('Import') }}
      />
    </Screen>
  );
}

export function requireSheet(SheetScreen: ComponentType<SheetProps>): () => ReactNode {
  return function SheetGuard() {
    const sheet = useAtomValue(sheetAtom);
    const file = useAtomValue(sheetFileAtom);
    if (!sheet || !file) return <EndedImportScreen />;
    return <SheetScreen key={sheet.batchId} sheet={sheet} file={file} />;
  };
}

export function requireRow<Props extends { route: { params: { requestId: string } } }>(
  RowScreen: ComponentType<Props & { row: SheetRow }>,
): ComponentType<Props> {
  return function RowGuard(props) {
    const rows = useAtomValue(sheetAtom)?.rows;
    const row = rows?.find(({ requestId }) => requestId === props.route.params.requestId);
    return row ? <RowScreen {...props} row={row} /> : <EndedImportScreen />;
  };
}
