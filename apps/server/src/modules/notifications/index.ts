export { eraseNotificationData } from './erase-account';
export { messagesFeature } from './messages/feature';
export { markAlertMessagesRead } from './messages/inbox';
export {
  SEND_INCIDENT_SMS_JOB,
  sendMessage,
  sendMessages,
  type MessageOrder,
  type OutgoingMessage,
} from './messages/messages';
export { getAlertSettings, updateAlertSettings } from './settings/alert-settings';
export { consumeSecondContactCode, sendSecondContactCode } from './settings/second-contact';
export { scheduleRecipientJobs, selectRecipientAccountIds } from './settings/sms-recipients';
