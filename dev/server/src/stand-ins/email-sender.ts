import { PermanentError, type Email, type EmailSender } from '@coldchain/server';

export interface RecordingEmailSender extends EmailSender {
  readonly outbox: Email[];
}

/** Refuses an address that ends in `.invalid`, as a mail server refuses an unknown mailbox. */
export function createRecordingEmailSender(): RecordingEmailSender {
  const outbox: Email[] = [];

  return {
    outbox,
    send(email) {
      if (email.to.endsWith('.invalid'))
        return Promise.reject(new PermanentError(`No mailbox ${email.to}`));

      outbox.push(email);
      return Promise.resolve();
    },
  };
}
