import { XLSX_CONTENT_TYPE } from '@coldchain/contract';
import { bookOrder, buildAddress, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { LANGUAGES } from '@coldchain/domain';
import readExcelFile from 'read-excel-file/node';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, sharedStackTest } from '../support/fixtures';
import { STOP } from '../support/imports';
import { buildOrderRows, buildWorkbook } from '../support/workbooks';

const UNITLESS_TEXT = `收货地址\t重量\n${STOP}\t6`;

const test = sharedStackTest.extend({
  shipper: async ({ stack }, use) => use(await signInShipper(stack)),
});

function sendImport({ api }, content, query = {}) {
  return api.importOrders({ query, body: Buffer.from(content), contentType: 'text/plain' });
}

const listAccountRows = (stack, table, { user }) =>
  queryRows(stack, `select from ${table} where account_id = $1`, [user.id]);

test.for([
  XLSX_CONTENT_TYPE,
  'application/octet-stream',
  'application/x-www-form-urlencoded',
  undefined,
])(
  'a workbook is read with the content type %s and no query',
  async (contentType, { stack, shipper }) => {
    const response = await stack.server.http.inject({
      method: 'POST',
      url: '/v1/order-imports',
      headers: {
        authorization: `Bearer ${shipper.token}`,
        ...(contentType && { 'content-type': contentType }),
      },
      payload: await buildWorkbook({ Orders: buildOrderRows(1) }),
    });

    expect(response.json().rows).toMatchObject([{ rowNumber: 2, problems: [] }]);
  },
);

test('an import books nothing', async ({ stack, shipper }) => {
  await sendImport(shipper, await buildWorkbook({ Orders: buildOrderRows(1) }));

  expect(await listAccountRows(stack, 'orders', shipper)).toEqual([]);
});

test('a draft can be booked as it is', async ({ stack, shipper }) => {
  const { rows } = await sendImport(shipper, await buildWorkbook({ Orders: buildOrderRows(1) }));
  const [{ draft }] = rows;

  const order = await bookOrder(stack, shipper, draft);

  expect(order).toMatchObject({ ...draft, stops: [{ address: draft.stops[0] }] });
});

describe('answers', () => {
  const ANSWER = { columns: 'B:weightTonnes' };

  test('are remembered for the same headings in any order', async ({ shipper }) => {
    await sendImport(shipper, UNITLESS_TEXT, ANSWER);

    expect(await sendImport(shipper, `重量\t收货地址\n2\t${STOP}`)).toMatchObject({
      questions: [],
      rows: [{ draft: { weightKg: 2000 } }],
    });
  });

  test('can be corrected', async ({ shipper }) => {
    await sendImport(shipper, UNITLESS_TEXT, ANSWER);
    await sendImport(shipper, UNITLESS_TEXT, { columns: 'B:weightJin' });

    expect((await sendImport(shipper, UNITLESS_TEXT)).rows[0].draft.weightKg).toBe(3);
  });

  test('do not apply to a sheet with other headings', async ({ shipper }) => {
    await sendImport(shipper, UNITLESS_TEXT, ANSWER);

    const { questions } = await sendImport(shipper, `卸货地\t重量\n${STOP}\t6`);

    expect(questions).toMatchObject([{ heading: '重量' }]);
  });

  test('do not apply to another account', async ({ stack, shipper }) => {
    await sendImport(shipper, UNITLESS_TEXT, ANSWER);

    const { questions } = await sendImport(await signInShipper(stack), UNITLESS_TEXT);

    expect(questions).toMatchObject([{ heading: '重量' }]);
  });

  test('must name a known meaning', async ({ shipper }) => {
    await expectErrorCode(
      sendImport(shipper, UNITLESS_TEXT, { columns: 'B:pounds' }),
      'invalid_request',
    );
  });
});

describe('defaults', () => {
  const pickup = buildAddress(CITY_CODES.shanghai);

  test('apply to later imports, also after an answer is saved', async ({ shipper }) => {
    await shipper.api.setImportDefaults({ body: { pickup } });
    await sendImport(shipper, UNITLESS_TEXT, { columns: 'B:weightKg' });

    expect(await sendImport(shipper, UNITLESS_TEXT)).toMatchObject({
      defaults: { pickup },
      rows: [{ draft: { pickup } }],
    });
  });

  test('are erased with the account', async ({ stack, shipper }) => {
    await shipper.api.setImportDefaults({ body: { pickup } });

    await shipper.api.deleteAccount();

    expect(await listAccountRows(stack, 'import_settings', shipper)).toEqual([]);
  });
});

describe.for(LANGUAGES)('the template in %s', (language) => {
  async function downloadTemplate({ api }) {
    const response = await api.getImportTemplate({ query: { language } });
    return Buffer.from(await response.arrayBuffer());
  }

  test('imports without its sample row', async ({ shipper }) => {
    expect(await sendImport(shipper, await downloadTemplate(shipper))).toMatchObject({
      rows: [],
      questions: [],
      skippedRows: [{ rowNumber: 2, reason: 'sample' }],
    });
  });

  test('has only columns that are understood', async ({ shipper }) => {
    const [
      {
        data: [headings, sample],
      },
    ] = await readExcelFile(await downloadTemplate(shipper));
    const order = sample.map(
      (text) => text?.replaceAll('X', '0').replace('示例', '物流') ?? '5000',
    );

    const { rows, columns } = await sendImport(
      shipper,
      await buildWorkbook({ Orders: [headings, order] }),
    );

    expect(rows).toMatchObject([{ problems: [] }]);
    expect(columns.filter(({ meaning }) => meaning && meaning !== 'ignored')).toHaveLength(
      headings.length,
    );
  });
});
