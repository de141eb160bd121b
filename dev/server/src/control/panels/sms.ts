import type { Stack } from '../../stack';
import type { SentSms } from '../../stand-ins/sms-sender';
import type { Panel } from '../panel';
import type { Simulation } from '../simulation';

const MAX_LISTED_SMS = 8;

export function listLatestSms({ smsSender }: Stack): SentSms[] {
  return smsSender.outbox.slice(-MAX_LISTED_SMS).reverse();
}

export function createSmsPanel({ stack }: Simulation): Panel {
  return {
    title: 'SMS',
    listRows: () =>
      listLatestSms(stack).map(({ phone, template, params }) => ({
        text: [phone, template, ...Object.values(params)].join(' · '),
      })),
  };
}
