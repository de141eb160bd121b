export {
  getAccountSummary,
  isAccountOfPhone,
  listAccounts,
  lockAccountsById,
  SHIPPER_PHONE,
} from './account-directory';
export { assertAccountNotSuspended, saveAccountSuspension } from './account-suspension';
export { lockAccount, lockActiveAccount } from './accounts';
export {
  eraseIdentityData,
  isAccountDeleted,
  markAccountDeleted,
  markUserDeleted,
} from './deleted-accounts';
export { devicesFeature } from './devices-feature';
export { createAccountsFeature, createOperationsKeysFeature } from './feature';
export { markGiftClaimed } from './gift-claim';
export { listMemberNames, maskPhone } from './member-names';
export { hashMemberKey, REROUTE_SMS_JOB, scheduleSmsRerouting } from './member-roles';
export { endMembership } from './members';
export { createMembersFeature } from './members-feature';
export { getProfile } from './profile';
export { consumeSmsCode, sendSmsCode } from './sms-codes';
export { listMemberships } from './user-accounts';
