import { SECOND } from '@coldchain/domain';
import { atom, useAtom } from 'jotai';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import type { GestureComponents } from './types';

// In a browser, gesture handlers need no root view.
export { Fragment as GestureRoot } from 'react';

const RETRY_INTERVAL_MS = 3 * SECOND;

const componentsAtom = atom<GestureComponents | null>(null);

/** Downloads the components on first use, and retries while the caller is mounted. */
export function useGestureComponents(): GestureComponents | null {
  const [components, setComponents] = useAtom(componentsAtom);

  useEffect(() => {
    if (components) return;

    function loadComponents(): void {
      import('./components/gesture-components').then(
        ({ GESTURE_COMPONENTS }) => setComponents(GESTURE_COMPONENTS),
        noop,
      );
    }

    loadComponents();
    const timer = setInterval(loadComponents, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [components, setComponents]);

  return components;
}
