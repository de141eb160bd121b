import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');

/** Saves the body of `response` as `fileName`, and opens the system's share sheet for it. */
export async function shareFile(response: Response, fileName: string): Promise<void> {
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(await response.arrayBuffer()));

  await shareAsync(file.uri, { mimeType: response.headers.get('content-type')?.split(';')[0] });
}

export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
