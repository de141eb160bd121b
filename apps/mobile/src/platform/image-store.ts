import { Directory, File, Paths } from 'expo-file-system';
import orderBy from 'lodash/orderBy';

export const MAX_STORED_IMAGE_BYTES = 50 * 1024 * 1024;

/** The cache directory is excluded from backups. */
const getImageDirectory = (namespace: string): Directory =>
  new Directory(Paths.cache, `${namespace}images`);

export async function readStoredImage(
  namespace: string,
  name: string,
): Promise<Uint8Array | undefined> {
  const file = new File(getImageDirectory(namespace), name);
  return file.exists ? await file.bytes() : undefined;
}

function deleteOldestImages(namespace: string): void {
  const files = getImageDirectory(namespace)
    .list()
    .filter((entry) => entry instanceof File);

  let totalBytes = 0;
  for (const file of orderBy(files, ({ lastModified }) => lastModified, 'desc')) {
    totalBytes += file.size;
    if (totalBytes > MAX_STORED_IMAGE_BYTES) file.delete();
  }
}

/** Writes a temporary file first, so that a failed write leaves no truncated image under `name`. */
export async function storeImage(
  namespace: string,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(getImageDirectory(namespace), `${name}.partial`);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await file.move(new File(getImageDirectory(namespace), name));
  deleteOldestImages(namespace);
}

export function deleteStoredImages(namespace: string): void {
  const directory = getImageDirectory(namespace);
  if (directory.exists) directory.delete();
}
