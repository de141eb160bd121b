import type { InitialState } from '@react-navigation/native';
import { atom, type createStore } from 'jotai';

import { namespaceAtom } from '../api/account-storage';
import { earlierOrderAtom } from '../features/booking/complete-submission';

/** Undefined opens the link that launched the app. */
export const initialNavigationStateAtom = atom<InitialState>();

/** The screen, link and dialog of one account mean nothing in another. */
export function openHomeOnAccountSwitch(store: ReturnType<typeof createStore>): void {
  store.sub(namespaceAtom, () => {
    store.set(initialNavigationStateAtom, { routes: [{ name: 'Tabs' }] });
    store.set(earlierOrderAtom, null);
  });
}
