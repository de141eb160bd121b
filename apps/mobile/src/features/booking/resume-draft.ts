import { useStore } from 'jotai';

import { serverTimeAtom } from '../../api/server-clock';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountConfig } from '../standing/queries';
import { draftAtom } from './draft';
import { findResumeStep, parseDraft } from './draft-validation';

/** Returns a function that opens the draft at the step where it was left. */
export function useResumeDraft(): () => void {
  const navigation = useAppNavigation();
  const store = useStore();
  const config = useAccountConfig();

  return () => {
    const draft = store.get(draftAtom);
    const values = parseDraft(draft, config, store.get(serverTimeAtom));
    navigation.navigate('NewOrder', { step: findResumeStep(values, draft.furthestStep) });
  };
}
