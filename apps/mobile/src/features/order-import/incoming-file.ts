import { NavigationContainerRefContext } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import { use, useEffect } from 'react';

import type { IncomingFile } from '../../platform/open-file';

/** A file that another app opened in this one. It waits here while the user signs in. */
export const incomingFileAtom = atom<IncomingFile | null>(null);

/** Opens the Import screen for each incoming file. */
export function IncomingFileWatcher(): null {
  const rootNavigation = use(NavigationContainerRefContext);
  const file = useAtomValue(incomingFileAtom);

  useEffect(() => {
    if (file) rootNavigation?.navigate('Import');
  }, [file, rootNavigation]);

  return null;
}
