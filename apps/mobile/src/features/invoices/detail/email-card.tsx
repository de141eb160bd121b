import type { Invoice } from '@coldchain/contract';
import { wasInvoiceIssued } from '@coldchain/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useIsEmailEnabled } from '../queries';
import { useInvoiceStrings } from '../strings';

const BANNERS = {
  pending: { tone: 'neutral', text: 'emailSending' },
  sending: { tone: 'neutral', text: 'emailSending' },
  sent: { tone: 'success', text: 'emailSent' },
  failed: { tone: 'danger', text: 'emailFailed' },
  unconfirmed: { tone: 'warning', text: 'emailUnconfirmed' },
} as const;

export function hasEmailProblem({ emailState }: Invoice): boolean {
  return emailState === 'failed' || emailState === 'unconfirmed';
}

/** Renders nothing if there is nothing to send, or if the server sends no email. */
export function EmailCard({
  invoice,
  onResend,
}: {
  invoice: Invoice;
  onResend: () => void;
}): ReactNode {
  const t = useInvoiceStrings();
  const isEmailEnabled = useIsEmailEnabled();
  if (!isEmailEnabled || !wasInvoiceIssued(invoice)) return null;

  const banner = invoice.emailState && BANNERS[invoice.emailState];
  return (
    <Card role="group" aria-label={t('emailCard')}>
      {banner && <Banner tone={banner.tone} title={t(banner.text, { email: invoice.email })} />}
      <Button
        variant="tinted"
        icon={Mail}
        label={t(banner ? 'sendAgain' : 'sendEmail')}
        onPress={onResend}
      />
    </Card>
  );
}
