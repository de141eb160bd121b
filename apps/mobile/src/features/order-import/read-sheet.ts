import {
  ApiError,
  formatColumnAnswers,
  MAX_IMPORT_BYTES,
  XLSX_CONTENT_TYPE,
  type ApiClient,
  type ImportDefaults,
} from '@coldchain/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'jotai';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import { namespaceAtom } from '../../api/account-storage';
import { useApi } from '../../api/services';
import { userIdAtom } from '../../api/session';
import type { OpenedFile } from '../../platform/open-file';
import {
  clearImportAtom,
  sheetAtom,
  sheetFileAtom,
  type ReadOptions,
  type Sheet,
  type SheetFile,
} from './import-state';

interface SheetSource {
  loadFile: () => SheetFile | Promise<SheetFile>;
  sheetName?: string;
}

/** The server tells the user what to do with a file of another type. */
export async function encodeFile(file: OpenedFile): Promise<SheetFile> {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new ApiError('workbook_too_large', `file.size ${file.size} exceeds ${MAX_IMPORT_BYTES}`);
  }
  const base64 = fromByteArray(new Uint8Array(await file.arrayBuffer()));
  return { base64, contentType: XLSX_CONTENT_TYPE };
}

export function encodePastedRows(text: string): SheetFile {
  return { base64: fromByteArray(new TextEncoder().encode(text)), contentType: 'text/plain' };
}

/** Keeps the `batchId`, the options and the rows' request ids of `earlier`, if it has them. */
async function readSheet(api: ApiClient, file: SheetFile, earlier: Partial<Sheet>): Promise<Sheet> {
  const { batchId = randomUUID(), columnAnswers = {}, pickupDate, sheetName } = earlier;
  const reply = await api.importOrders({
    body: new Uint8Array(toByteArray(file.base64)),
    contentType: file.contentType,
    query: {
      columns: formatColumnAnswers(columnAnswers),
      pickupDate,
      sheetName: sheetName ?? undefined,
    },
  });

  const earlierRows = keyBy(earlier.rows, 'rowNumber');
  const rows = reply.rows.map((row) => ({
    ...row,
    requestId: earlierRows[row.rowNumber]?.requestId ?? randomUUID(),
  }));
  return { ...reply, batchId, columnAnswers, pickupDate, rows };
}

/** Replaces the current import, but only once the new sheet has been read. */
export function useStartImport(): UseMutationResult<Sheet, Error, SheetSource> {
  const api = useApi();
  const store = useStore();
  const getOwner = (): unknown[] => [store.get(userIdAtom), store.get(namespaceAtom)];

  return useMutation({
    async mutationFn({ loadFile, sheetName }) {
      const owner = getOwner();
      const file = await loadFile();
      const sheet = await readSheet(api, file, { sheetName });
      if (!isEqual(getOwner(), owner)) throw new Error('The account changed during the import');

      store.set(clearImportAtom);
      store.set(sheetFileAtom, file);
      store.set(sheetAtom, sheet);
      return sheet;
    },
  });
}

/** Saves `defaults` for the account, and reads `sheet` again. Its rows keep their edits. */
export function useApplyAnswers(
  sheet: Sheet,
  file: SheetFile,
): UseMutationResult<Sheet, Error, ReadOptions & { defaults: ImportDefaults }> {
  const api = useApi();
  const store = useStore();

  return useMutation({
    async mutationFn({ defaults, ...options }) {
      if (!isEqual(defaults, sheet.defaults)) await api.setImportDefaults({ body: defaults });
      const newSheet = await readSheet(api, file, { ...sheet, ...options });
      if (store.get(sheetAtom)?.batchId === sheet.batchId) store.set(sheetAtom, newSheet);
      return newSheet;
    },
  });
}
