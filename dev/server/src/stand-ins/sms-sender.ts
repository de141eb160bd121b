import type { Sms, SmsSender } from '@coldchain/server';

export type SentSms = Sms & { phone: string };

export interface RecordingSmsSender extends SmsSender {
  readonly outbox: SentSms[];
  getLatestCode(phone: string): string;
}

export function createRecordingSmsSender(onSend?: (sms: SentSms) => void): RecordingSmsSender {
  const outbox: SentSms[] = [];

  return {
    outbox,
    hasIncidentTemplate: true,
    send(phone, sms) {
      outbox.push({ ...sms, phone });
      onSend?.({ ...sms, phone });
      return Promise.resolve(String(outbox.length));
    },
    getDeliveryStatus: ({ providerRef }) =>
      Promise.resolve(providerRef === null ? 'not_found' : 'delivered'),
    getLatestCode(phone) {
      const latest = outbox
        .filter((sms) => sms.template === 'verification_code')
        .findLast((sms) => sms.phone === phone);
      if (!latest) throw new Error(`No code was sent to ${phone}`);
      return latest.params.code;
    },
  };
}
