export { eraseNotificationData } from './erase-account';
export { messagesFeature } from './messages/feature';
export { markAlertMessagesRead } from './messages/inbox';
export { createMessageRetentionFeature } from './messages/message-retention';
export {
  IS_ALERT_MESSAGE,
  SEND_INCIDENT_SMS_JOB,
  sendMessage,
  sendMessages,
  type MessageOrder,
  type OutgoingMessage,
} from './messages/messages';
export { getAlertSettings, saveToggles } from './settings/alert-settings';
export {
  consumeSecondContactCode,
  deleteSecondContact,
  getSecondContactPhone,
  saveSecondContact,
  sendSecondContactCode,
} from './settings/second-contact';
export { loadSmsRouting, scheduleRecipientJobs, type SmsRouting } from './settings/sms-recipients';
