import { zipSync } from 'fflate';
import map from 'lodash/map';
import { describe, expect, test } from 'vitest';

import { importFile, importRows, STOP, toChinaInstant } from '../support/imports';
import {
  buildOrderRows,
  buildOverCompressedWorkbook,
  buildWorkbook,
  editPart,
  FIRST_SHEET_PART,
} from '../support/workbooks';

const ROWS = [
  ['单号', '收货地址', '重量(吨)', '提货日期'],
  ['A1', STOP, 6, new Date('2027-01-12')],
  ['A2', STOP, 2, new Date('2027-01-12')],
];

async function importEditedPart(name, pattern, replacement) {
  const file = editPart(await buildWorkbook({ Orders: ROWS }), name, (xml) => {
    expect(xml).toMatch(pattern);
    return xml.replace(pattern, replacement);
  });
  return importFile(file);
}

const importEditedSheet = (pattern, replacement) =>
  importEditedPart(FIRST_SHEET_PART, pattern, replacement);

describe('cells', () => {
  test('a formula gives its saved result', async () => {
    const { rows } = await importEditedSheet(
      /<c r="C2".*?<\/c>/,
      '<c r="C2"><f>0.1*3</f><v>0.30000000000000004</v></c>',
    );

    expect(rows[0].draft.weightKg).toBe(300);
  });

  test("a formula's error is a problem", async () => {
    const { rows } = await importEditedSheet(
      /<c r="A2".*?<\/c>/,
      '<c r="A2" t="e"><f>NA()</f><v>#N/A</v></c>',
    );

    expect(rows[0].problems).toContainEqual({
      code: 'unreadable',
      field: 'reference',
      cellText: '#N/A',
    });
  });

  test('rich text is joined', async () => {
    const { rows } = await importEditedSheet(
      /<c r="A2".*?<\/c>/,
      '<c r="A2" t="inlineStr"><is><r><t>销售</t></r><r><rPr><b/></rPr><t>A&amp;1</t></r></is></c>',
    );

    expect(rows[0].draft.reference).toBe('销售A&1');
  });

  test('an escaped line break becomes a space', async () => {
    const { rows } = await importEditedPart('xl/sharedStrings.xml', />A1</, '>A_x000D_1<');

    expect(rows[0].draft.reference).toBe('A 1');
  });

  test.for([
    ['namespace prefixes', /<(\/?)(?=\w)/g, '<$1x:'],
    ['no positions', / r="\w+"/g, ''],
    ['indentation', /></g, '>\n  <'],
    [
      'ISO 8601 dates',
      /<c r="(D[23])".*?<\/c>/g,
      '<c r="$1" t="d"><v>2027-01-12T00:00:00Z</v></c>',
    ],
  ])('a sheet with %s gives the same rows', async ([, pattern, replacement]) => {
    expect(await importEditedSheet(pattern, replacement)).toEqual(await importRows(ROWS));
  });

  test('the column after Z is AA', async () => {
    const { columns } = await importRows(ROWS.map((cells) => [...Array(24).fill(null), ...cells]));

    expect(map(columns, 'letter')).toEqual(['Y', 'Z', 'AA', 'AB']);
  });

  test('a hidden sheet is not read', async () => {
    const request = importEditedPart('xl/workbook.xml', /<sheet /, '$&state="hidden" ');

    await expect(request).rejects.toMatchObject({ code: 'no_orders_found' });
  });

  test('dates count from 1904 if the workbook says so', async () => {
    const { rows } = await importEditedPart(
      'xl/workbook.xml',
      /<workbookPr[^>]*>/,
      '<workbookPr date1904="1"/>',
    );

    expect(rows[0].draft.windowStart).toBe(toChinaInstant('2031-01-13T08:00'));
  });

  test('the built-in format m月d日 is a date', async () => {
    const { rows } = await importEditedPart(
      'xl/styles.xml',
      /(<xf [^>]*numFmtId=)"\d{3}"/,
      '$1"58"',
    );

    expect(map(rows, 'draft.windowStart')).toEqual(
      Array(2).fill(toChinaInstant('2027-01-12T08:00')),
    );
  });

  test('a hidden row is listed as skipped', async () => {
    expect(await importEditedSheet(/<row r="2"/, '$& hidden="1"')).toMatchObject({
      rows: [{ rowNumber: 3 }],
      skippedRows: [{ rowNumber: 2, reason: 'hidden' }],
    });
  });
});

describe('limits', () => {
  test.for([
    '<mergeCells><mergeCell ref="E1:XFD1048576"/></mergeCells>',
    '<mergeCells><mergeCell ref="D2:D1048576"/></mergeCells>',
    '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
  ])('%s adds no rows', async (xml) => {
    const { rows } = await importEditedSheet(/<\/sheetData>/, `$&${xml}`);

    expect(map(rows, 'rowNumber')).toEqual([2, 3]);
  });

  test('a styled cell in the last row and column is ignored', async () => {
    const { rows } = await importEditedSheet(
      /<\/sheetData>/,
      '<row r="1048576"><c r="XFD1048576" s="1"/></row>$&',
    );

    expect(map(rows, 'rowNumber')).toEqual([2, 3]);
  });

  test('a million empty styled rows are refused', async () => {
    const request = importEditedSheet(/<\/sheetData>/, `${'<row s="1"/>'.repeat(1_000_000)}$&`);

    await expect(request).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  test('deeply nested elements are refused', async () => {
    const request = importEditedSheet(/<\/sheetData>/, `$&${'<a>'.repeat(99)}${'</a>'.repeat(99)}`);

    await expect(request).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  test('an over-compressed file that understates its size is refused', async () => {
    const file = await buildOverCompressedWorkbook(12);
    // In the central directory, the unpacked size is 22 bytes before the name.
    file.writeUInt32LE(1000, file.lastIndexOf(FIRST_SHEET_PART) - 22);

    await expect(importFile(file)).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  test('500 orders are read, beside a total', async () => {
    const { rows } = await importRows([...buildOrderRows(500), ['合计', 3000]]);

    expect(rows.filter(({ problems }) => problems.length === 0)).toHaveLength(500);
  });

  test('501 orders are refused', async () => {
    await expect(importRows(buildOrderRows(501))).rejects.toMatchObject({ code: 'too_many_rows' });
  });
});

/** The signature of a compound file, and the name of one of its streams. */
const buildCompoundFile = (streamName) =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(streamName, 'utf16le')]);

test.for([
  ['an .xls file', 'xls_file', () => buildCompoundFile('Workbook')],
  ['HTML named .xls', 'xls_file', () => '\ufeff<html>\t<table></table></html>'],
  ['a .csv file', 'csv_file', () => `单号,收货地址\nA1,${STOP}`],
  ['a .csv file with tabs before its numbers', 'csv_file', () => '单号,电话\n"\t1","\t139"'],
  ['a .csv file in GBK', 'csv_file', () => Buffer.from('b5a5bac52cd6d8c1bf0a312c36', 'hex')],
  ['an encrypted file', 'encrypted_file', () => buildCompoundFile('EncryptedPackage')],
  ['lines with unequal numbers of spaces', 'unreadable_file', () => '单号 件数 重量(吨)\nA1 6'],
  [
    'another archive',
    'unreadable_file',
    () => zipSync({ 'word/document.xml': Buffer.from('<a/>') }),
  ],
  [
    'half a file',
    'unreadable_file',
    async () => (await buildWorkbook({ Orders: ROWS })).subarray(0, 1000),
  ],
  ['an empty body', 'unreadable_file', () => ''],
  [
    'a sheet of other data',
    'no_orders_found',
    () =>
      buildWorkbook({
        Pay: [
          ['月份', '工资'],
          ['一月', '若干'],
        ],
      }),
  ],
])('%s is refused with %s', async ([, code, buildFile]) => {
  await expect(importFile(await buildFile())).rejects.toMatchObject({ code });
});
