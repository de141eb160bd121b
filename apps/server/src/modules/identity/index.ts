export {
  getAccountSummary,
  listAccounts,
  lockAccountsById,
  selectAccountIdByPhone,
  SHIPPER_PHONE,
} from './account-directory';
export { assertAccountNotSuspended, saveAccountSuspension } from './account-suspension';
export { lockAccount, lockActiveAccount } from './accounts';
export { eraseIdentityData, isAccountDeleted, markAccountDeleted } from './deleted-accounts';
export { createAccountsFeature, createOperationsKeysFeature } from './feature';
export { markGiftClaimed } from './gift-claim';
export { getProfile } from './profile';
export { consumeSmsCode, sendSmsCode } from './sms-codes';
