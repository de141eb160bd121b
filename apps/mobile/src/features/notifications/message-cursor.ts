import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

/** The `seq` of the last message that this device has processed. Null on a new sign-in. */
export const lastMessageSeqAtom = createStoredAtom<number | null>(
  deviceStorage,
  'last-message-seq-v1',
  null,
);
