import type { Invoice } from '@coldchain/contract';
import { wasInvoiceIssued } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { CopyRow } from '../../../ui/copy-row';
import { FileButtons } from '../invoice-files';
import { useInvoiceStrings } from '../strings';
import { InvoiceDetailsCard } from './details-card';
import { RedoDialog, ResendDialog, WithdrawDialog } from './dialogs';
import { EmailCard, hasEmailProblem } from './email-card';

const DIALOGS = { resend: ResendDialog, withdraw: WithdrawDialog, redo: RedoDialog };

export function InvoiceSections({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoiceStrings();
  // A dialog stays open when the state changes, so that she reads why her request failed.
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];
  const { state, redLetterNumber } = invoice;
  const emailCard = <EmailCard invoice={invoice} onResend={() => setDialogName('resend')} />;

  return (
    <>
      {hasEmailProblem(invoice) && emailCard}
      <InvoiceDetailsCard invoice={invoice} />
      {redLetterNumber ? (
        <Card title={t('redLetter')}>
          <CopyRow label={t('number')} value={redLetterNumber} />
          <FileButtons invoice={invoice} document="red_letter" />
        </Card>
      ) : null}
      {wasInvoiceIssued(invoice) && (
        <Card title={t(state === 'reversed' ? 'originalFiles' : 'files')}>
          <FileButtons invoice={invoice} document="original" />
        </Card>
      )}
      {!hasEmailProblem(invoice) && emailCard}
      {state === 'submitted' && (
        <Button
          variant="plain"
          tone="danger"
          label={t('withdraw')}
          onPress={() => setDialogName('withdraw')}
        />
      )}
      {state === 'issued' && invoice.reversalState !== 'requested' && (
        <Button variant="plain" label={t('redo')} onPress={() => setDialogName('redo')} />
      )}
      {OpenDialog && <OpenDialog invoice={invoice} onClose={() => setDialogName(null)} />}
    </>
  );
}
