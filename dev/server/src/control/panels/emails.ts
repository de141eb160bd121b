import map from 'lodash/map';

import type { Panel } from '../panel';
import type { Simulation } from '../simulation';

const MAX_LISTED_EMAILS = 8;

export function createEmailsPanel({ stack }: Simulation): Panel {
  const outbox = stack.emailSender?.outbox ?? [];

  return {
    title: 'Email',
    hint: 'An address that ends in .invalid is refused.',
    listRows: () =>
      outbox
        .slice(-MAX_LISTED_EMAILS)
        .reverse()
        .map(({ to, subject, attachments }) => ({
          text: [to, subject, ...map(attachments, 'fileName')].join(' · '),
        })),
  };
}
