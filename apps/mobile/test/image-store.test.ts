import { deleteStoredCache } from '../src/api/query-cache';
import { MAX_STORED_IMAGE_BYTES, readStoredImage, storeImage } from '../src/platform/image-store';

beforeEach(deleteStoredCache);

test('a stored image is read back unchanged', async () => {
  await storeImage('', 'receipt', Uint8Array.of(255, 216, 0));

  expect([...(await readStoredImage('', 'receipt'))]).toEqual([255, 216, 0]);
});

test('a full store deletes its oldest image', async () => {
  await storeImage('', 'older', new Uint8Array(MAX_STORED_IMAGE_BYTES));
  await storeImage('', 'newer', Uint8Array.of(1));

  expect((await readStoredImage('', 'older'))?.length).toBeUndefined();
  expect(await readStoredImage('', 'newer')).toHaveLength(1);
});

test('deleteStoredCache deletes the images', async () => {
  await storeImage('', 'receipt', Uint8Array.of(1));

  deleteStoredCache();

  expect(await readStoredImage('', 'receipt')).toBeUndefined();
});

test("deleteStoredCache keeps another account's images", async () => {
  await storeImage('', 'receipt', Uint8Array.of(1));

  deleteStoredCache('company');

  expect(await readStoredImage('', 'receipt')).toHaveLength(1);
});
