import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

/** The `seq` of the last message that this device has shown. */
export const lastMessageSeqAtom = createStoredAtom(deviceStorage, 'last-message-seq-v1', 0);
