/** npm's workbook readers omit merged cells and number formats, or allocate each cell of a range. */
import { posix } from 'node:path';

import { ApiError } from '@coldchain/contract';
import find from 'lodash/find';
import uniqBy from 'lodash/uniqBy';

import { formatText, type NumberFormat } from './format-cell';
import { readWorksheet } from './read-worksheet';
import { assertSheetRowCount, createUnreadableError, type Sheet } from './sheet';
import { unzipWorkbook } from './unzip-workbook';
import { visitElements } from './visit-elements';

interface Workbook {
  visibleSheets: { name: string; relationshipId: string }[];
  isDate1904: boolean;
}

/** Returns each part's path by its relationship's id, and by its type, such as `styles`. */
function readPartPaths(xml = ''): Map<string, string> {
  const paths = new Map<string, string>();
  visitElements(xml, {
    Relationship({ attributes: { Id: id = '', Type: type = '', Target: target = '' } }) {
      const path = posix.resolve('/xl', target).toLowerCase();
      paths.set(id, path).set(posix.basename(type), path);
    },
  });
  return paths;
}

function readWorkbookPart(xml = ''): Workbook {
  const workbook: Workbook = { visibleSheets: [], isDate1904: false };
  visitElements(xml, {
    workbookPr({ attributes: { date1904 } }) {
      workbook.isDate1904 ||= date1904 === '1' || date1904 === 'true';
    },
    sheet({ attributes }) {
      const { name = '', state = 'visible' } = attributes;
      const relationshipId = find(attributes, (_, key) => key.endsWith(':id')) ?? '';
      if (state === 'visible') workbook.visibleSheets.push({ name, relationshipId });
    },
  });
  return workbook;
}

function readSharedStrings(xml = '<sst/>'): string[] {
  const strings: string[] = [];
  visitElements(xml, { si: ({ text }) => strings.push(formatText(text)) });
  return strings;
}

function readNumberFormats(xml = '<styleSheet/>'): NumberFormat[] {
  const codesById = new Map<string | undefined, string | undefined>();
  const formats: NumberFormat[] = [];
  visitElements(xml, {
    numFmt: ({ attributes }) => codesById.set(attributes.numFmtId, attributes.formatCode),
    xf({ attributes: { numFmtId }, parentName }) {
      if (parentName === 'cellXfs') formats.push(codesById.get(numFmtId) ?? Number(numFmtId));
    },
  });
  return formats;
}

function readVisibleSheets(parts: Map<string, string>): Sheet[] {
  const paths = readPartPaths(parts.get('/xl/_rels/workbook.xml.rels'));
  const findPart = (idOrType: string): string | undefined => parts.get(paths.get(idOrType) ?? '');
  const { visibleSheets, isDate1904 } = readWorkbookPart(parts.get('/xl/workbook.xml'));
  const tables = {
    sharedStrings: readSharedStrings(findPart('sharedStrings')),
    numberFormats: readNumberFormats(findPart('styles')),
    isDate1904,
  };
  const distinctSheets = uniqBy(visibleSheets, ({ relationshipId }) => paths.get(relationshipId));
  let rowCount = 0;

  return distinctSheets.map(({ name, relationshipId }) => {
    const rows = readWorksheet(findPart(relationshipId) ?? '', tables);
    rowCount += rows.length;
    assertSheetRowCount(rowCount);
    return { name, rows };
  });
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    return readVisibleSheets(await unzipWorkbook(file));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError();
  }
}
