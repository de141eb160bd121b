import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from '../src/platform/share-file';

const CSV_HEADERS = { 'content-type': 'text/csv; charset=utf-8' };

async function shareCsv(text) {
  await shareFile(new Response(text, { headers: CSV_HEADERS }), 'readings.csv');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { file: new File(uri), options };
}

test("the shared file has the response's bytes, including a byte order mark", async () => {
  const text = '\uFEFF温度,-18';

  const { file } = await shareCsv(text);

  expect([...(await file.bytes())]).toEqual([...Buffer.from(text)]);
});

test('the share sheet gets the MIME type without parameters', async () => {
  const { options } = await shareCsv('-18');

  expect(options).toEqual({ mimeType: 'text/csv' });
});

test('sharing under the same name replaces the file', async () => {
  await shareCsv('first version');

  const { file } = await shareCsv('second');

  expect(await file.text()).toBe('second');
});

test('deleteSharedFiles removes a shared file', async () => {
  const { file } = await shareCsv('-18');

  deleteSharedFiles();

  expect(file.exists).toBe(false);
});
