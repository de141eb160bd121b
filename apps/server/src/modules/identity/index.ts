export { lockAccount, lockActiveAccount } from './accounts';
export { eraseIdentityData, isAccountDeleted, markAccountDeleted } from './deleted-accounts';
export { createAccountsFeature } from './feature';
export { markGiftClaimed } from './gift-claim';
export { getProfile } from './profile';
export { consumeSmsCode, sendSmsCode } from './sms-codes';
