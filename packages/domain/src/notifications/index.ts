export * from './alert-sms';
export * from './messages';
export { OUT_OF_BAND_ALERT_KINDS, type SentSmsAlert, type SmsAlert } from './sms-priority';
