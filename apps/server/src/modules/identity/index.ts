export { hashPhone, isAccountDeleted, lockActiveAccount } from './deleted-accounts';
export { createAccountsFeature } from './feature';
export { getProfile } from './profile';
export { consumeSmsCode, sendSmsCode } from './sms-codes';
