import type { BatchItem } from '@coldchain/contract';
import { findWindowProblem, type Instant, type PlatformConfig } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useServerTime } from '../../../api/server-clock';
import type { Draft } from '../../booking/draft';
import { parseDraft, toOrderValues, type DraftValues } from '../../booking/draft-validation';
import { useAccountConfig } from '../../standing/queries';
import { rowEditsAtom, type RowEdit, type Sheet, type SheetRow } from '../import-state';
import { toRowDraft } from '../rows/row-draft';
import { getDraftProblem, listCellProblems, type RowProblem } from '../rows/row-problems';

export interface QuotableItem {
  item: BatchItem;
  /** Changes whenever `item` does. */
  itemKey: string;
}

export interface ParsedRow {
  sheetRow: SheetRow;
  edit?: RowEdit;
  draft: Draft;
  values: DraftValues;
  problems: RowProblem[];
  /** Set if `problems` is empty. */
  quotable?: QuotableItem;
}

/** Validating hundreds of rows is too slow to repeat on each keystroke or clock tick. */
const cache = new WeakMap<SheetRow, { config: PlatformConfig; parsedRow: ParsedRow }>();

function parseRow(
  sheetRow: SheetRow,
  edit: RowEdit | undefined,
  config: PlatformConfig,
  now: Instant,
): ParsedRow {
  const draft = toRowDraft(sheetRow, edit);
  const values = parseDraft(draft, config, now);
  const row = { sheetRow, edit, draft, values, problems: listCellProblems(sheetRow, edit) };
  if (row.problems.length > 0) return row;

  const orderValues = toOrderValues(values);
  if (!orderValues) return { ...row, problems: [getDraftProblem(draft, values, config, now)] };

  const { window, ...fields } = orderValues;
  const item = { requestId: sheetRow.requestId, ...fields, ...window };
  return { ...row, quotable: { item, itemKey: JSON.stringify(item) } };
}

const parseRowWithCache: typeof parseRow = (sheetRow, edit, config, now) => {
  const cached = cache.get(sheetRow);
  if (cached?.config === config && cached.parsedRow.edit === edit) {
    const { window } = cached.parsedRow.values;
    if (!window || !findWindowProblem(window, now)) return cached.parsedRow;
  }

  const parsedRow = parseRow(sheetRow, edit, config, now);
  cache.set(sheetRow, { config, parsedRow });
  return parsedRow;
};

/** The rows of `sheet` with their edits, validated as the stepper validates a draft. */
export function useParsedRows({ rows }: Sheet): ParsedRow[] {
  const edits = useAtomValue(rowEditsAtom);
  const config = useAccountConfig();
  const now = useServerTime();

  return useMemo(
    () => rows.map((row) => parseRowWithCache(row, edits[row.requestId], config, now)),
    [rows, edits, config, now],
  );
}
