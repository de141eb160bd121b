import { createAccountAtomFamily } from '../../api/account-storage';

/** The `seq` of the account's last message that this device has processed. Null on a new sign-in. */
export const getLastMessageSeqAtom = createAccountAtomFamily<number | null>(
  'last-message-seq-v1',
  null,
);
