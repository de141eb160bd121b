export {
  eraseIdentityData,
  isAccountDeleted,
  lockActiveAccount,
  markAccountDeleted,
} from './deleted-accounts';
export { createAccountsFeature } from './feature';
export { markGiftClaimed } from './gift-claim';
export { getProfile } from './profile';
export { consumeSmsCode, sendSmsCode } from './sms-codes';
