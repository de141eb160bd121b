/** An account has one import at a time. Its parts are stored apart, so that an edit writes little. */
import type { ColumnAnswers, ErrorBody, ImportRow, OrderImport } from '@coldchain/contract';
import { atom, useSetAtom } from 'jotai';
import { RESET } from 'jotai/utils';

import {
  createAccountAtomFamily,
  namespaceAtom,
  selectCurrentAtom,
} from '../../api/account-storage';
import type { Draft } from '../booking/draft';
import { getEnteredAnswersAtom, type Answers } from './questions/answers';

/** Kept so that the server can read it again with other answers. */
export interface SheetFile {
  base64: string;
  contentType: string;
}

export interface ReadOptions {
  columnAnswers?: ColumnAnswers;
  pickupDate?: string;
}

export interface SheetRow extends ImportRow {
  /** Stays the same through edits and retries, so that the row is booked at most once. */
  requestId: string;
}

export interface Sheet extends OrderImport, ReadOptions {
  batchId: string;
  rows: SheetRow[];
}

export interface RowEdit {
  changes?: Partial<Draft>;
  /** The steps and address slots whose problems the user has seen and confirmed. */
  reviewedTargets?: string[];
  isLeftOut?: boolean;
  allowsDuplicate?: boolean;
  /** Why the last submission did not book the row. */
  refusal?: ErrorBody['error'];
}

interface ImportState {
  file: SheetFile | null;
  sheet: Sheet;
  edits: Record<string, RowEdit>;
  answers: Partial<Answers>;
}

const getSheetFileAtom = createAccountAtomFamily<SheetFile | null>('import-file-v1', null);
const getSheetAtom = createAccountAtomFamily<Sheet | null>('import-sheet-v1', null);
const getRowEditsAtom = createAccountAtomFamily<Record<string, RowEdit>>('import-edits-v1', {});

export const sheetFileAtom = selectCurrentAtom(getSheetFileAtom);
export const sheetAtom = selectCurrentAtom(getSheetAtom);
/** By `requestId`. */
export const rowEditsAtom = selectCurrentAtom(getRowEditsAtom);

/** Takes `[requestId, edit]` pairs. `changes` and `reviewedTargets` add to those of the row. */
export const editRowsAtom = atom(null, (get, set, entries: [string, RowEdit][]) => {
  const edits = { ...get(rowEditsAtom) };
  for (const [requestId, { changes, reviewedTargets = [], ...flags }] of entries) {
    const current = edits[requestId] ?? {};
    edits[requestId] = {
      ...current,
      ...(changes && { allowsDuplicate: false, refusal: undefined }),
      ...flags,
      changes: { ...current.changes, ...changes },
      reviewedTargets: [...(current.reviewedTargets ?? []), ...reviewedTargets],
    };
  }
  set(rowEditsAtom, edits);
});

export function useEditRows(): (rows: readonly { requestId: string }[], edit: RowEdit) => void {
  const editRows = useSetAtom(editRowsAtom);
  return (rows, edit) => editRows(rows.map(({ requestId }) => [requestId, edit]));
}

/** Removes and returns the import of `namespace`. */
export const takeImportAtom = atom(null, (get, set, namespace: string): ImportState | null => {
  const sheet = get(getSheetAtom(namespace));
  const state = sheet && {
    file: get(getSheetFileAtom(namespace)),
    sheet,
    edits: get(getRowEditsAtom(namespace)),
    answers: get(getEnteredAnswersAtom(namespace)),
  };

  set(getSheetFileAtom(namespace), RESET);
  set(getSheetAtom(namespace), RESET);
  set(getRowEditsAtom(namespace), RESET);
  set(getEnteredAnswersAtom(namespace), RESET);
  return state;
});

export const restoreImportAtom = atom(null, (_get, set, namespace: string, state: ImportState) => {
  set(getSheetFileAtom(namespace), state.file);
  set(getSheetAtom(namespace), state.sheet);
  set(getRowEditsAtom(namespace), state.edits);
  set(getEnteredAnswersAtom(namespace), state.answers);
});

export const clearImportAtom = atom(null, (get, set) => {
  set(takeImportAtom, get(namespaceAtom));
});
