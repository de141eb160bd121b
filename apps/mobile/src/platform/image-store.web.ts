const CACHE_NAME = 'images-v1';
const MAX_STORED_IMAGES = 100;

export async function readStoredImage(name: string): Promise<Uint8Array | undefined> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  return response && new Uint8Array(await response.arrayBuffer());
}

export async function storeImage(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${name}`, new Response(bytes));

  const oldestKeys = (await cache.keys()).slice(0, -MAX_STORED_IMAGES);
  await Promise.all(oldestKeys.map((key) => cache.delete(key)));
}

/** Only a secure context has `caches`. */
export function deleteStoredImages(): void {
  if (isSecureContext) void caches.delete(CACHE_NAME);
}
