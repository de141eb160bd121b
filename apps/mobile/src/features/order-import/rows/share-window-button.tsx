import { findWindowProblem } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useServerTime } from '../../../api/server-clock';
import { defineStrings } from '../../../i18n/define-strings';
import { Button } from '../../../ui/button';
import { useDraft } from '../../booking/draft';
import { rowEditsAtom, sheetAtom, useEditRows } from '../import-state';
import { getRowWindow } from './row-draft';

const useStrings = defineStrings({
  label: {
    en: 'Also use for {{count}} rows that need a time',
    zh: '同时用于另外 {{count}} 行待定时间的运单',
  },
  label_one: { en: 'Also use for 1 row that needs a time', zh: '同时用于另外 1 行待定时间的运单' },
});

/** Copies the draft's pickup time to the rows whose own is missing or has passed. */
export function ShareWindowButton({ onShared }: { onShared: () => void }): ReactNode {
  const t = useStrings();
  const now = useServerTime();
  const { window } = useDraft();
  const edits = useAtomValue(rowEditsAtom);
  const editRows = useEditRows();
  const rows = (useAtomValue(sheetAtom)?.rows ?? []).filter((row) => {
    const ownWindow = getRowWindow(row, edits[row.requestId]);
    return !ownWindow || (ownWindow !== 'now' && findWindowProblem(ownWindow, now));
  });
  if (rows.length === 0) return null;

  function shareWindow(): void {
    editRows(rows, { changes: { window } });
    onShared();
  }

  return (
    <Button variant="tinted" label={t('label', { count: rows.length })} onPress={shareWindow} />
  );
}
