import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

const FILE_URL_PATTERN = /^(?:file|content):/;

export type OpenedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export interface IncomingFile {
  openFile: () => OpenedFile;
  /** Call when the file has been read or declined. */
  releaseFile: () => void;
}

/** Resolves with null if the user cancels. */
export async function pickFile(): Promise<OpenedFile | null> {
  return (await File.pickFileAsync()).result;
}

function toIncomingFile(url: string): IncomingFile {
  return {
    openFile: () => new File(url),
    releaseFile() {
      // iOS copies the file into the app's Inbox directory. Android lends the sender's own.
      if (Platform.OS !== 'ios' || !url.includes('/Inbox/')) return;

      const file = new File(url);
      if (file.exists) file.delete();
    },
  };
}

/** Reports each file that another app opens in this one, including one that launched it. */
export function watchIncomingFiles(listener: (file: IncomingFile) => void): void {
  function reportUrl(url: string | null): void {
    if (url && FILE_URL_PATTERN.test(url)) listener(toIncomingFile(url));
  }

  void Linking.getInitialURL().then(reportUrl);
  Linking.addEventListener('url', ({ url }) => reportUrl(url));
}
