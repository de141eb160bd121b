const MAX_STORED_IMAGES = 100;

const getCacheName = (namespace: string): string => `${namespace}images-v1`;

export async function readStoredImage(
  namespace: string,
  name: string,
): Promise<Uint8Array | undefined> {
  const response = await caches.match(`/${name}`, { cacheName: getCacheName(namespace) });
  return response && new Uint8Array(await response.arrayBuffer());
}

export async function storeImage(
  namespace: string,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const cache = await caches.open(getCacheName(namespace));
  await cache.put(`/${name}`, new Response(bytes));

  const oldestKeys = (await cache.keys()).slice(0, -MAX_STORED_IMAGES);
  await Promise.all(oldestKeys.map((key) => cache.delete(key)));
}

/** Only a secure context has `caches`. */
export function deleteStoredImages(namespace: string): void {
  if (isSecureContext) void caches.delete(getCacheName(namespace));
}
