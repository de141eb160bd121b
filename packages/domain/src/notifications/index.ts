export * from './alert-sms';
export * from './messages';
