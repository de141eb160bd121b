import { getReportFileName, type Claim, type Payee } from '@coldchain/contract';
import { countRemainingAnswers, isClaimOpen } from '@coldchain/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../../api/services';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Divider } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { LinkRow, ValueRow } from '../../../ui/rows';
import { Screen } from '../../../ui/screen';
import { ShareFileButton } from '../../../ui/share-file-button';
import { Caption, Text } from '../../../ui/text';
import { ActionGuard } from '../../colleagues/action-guard';
import { IfPermitted } from '../../colleagues/permission-guards';
import { formatAccountNumber } from '../../payments/format-account-number';
import { ClaimLines } from '../claim-card';
import { EvidenceCard } from '../evidence-card';
import { useClaim } from '../queries';
import { StateBanner } from '../state-banner';
import { useClaimStrings } from '../strings';
import { HistoryCard } from './history-card';
import { PayeeDialog } from './payee-dialog';
import { WithdrawDialog } from './withdraw-dialog';

const useStrings = defineStrings({
  title: { en: 'Claim', zh: '理赔详情' },
  reductionHint: {
    en: 'The reduction comes off what you owe. If you had already paid, it is refunded to the paying account.',
    zh: '调减的运费从应付金额中扣除；如已支付，则原路退回。',
  },
  transferredAt: { en: 'Sent', zh: '汇款时间' },
  transferReference: { en: 'Reference', zh: '汇款流水号' },
  openReport: { en: 'Open the report', zh: '查看温度报告' },
  openReceipts: { en: 'Open the receipts', zh: '查看电子回单' },
  addMore: { en: 'Add text or photos', zh: '补充说明或照片' },
  addPayee: { en: 'Add bank account', zh: '填写收款账户' },
  changePayee: { en: 'Change bank account', zh: '修改收款账户' },
  withdraw: { en: 'Withdraw claim', zh: '撤回申请' },
});

function SummaryCard({ claim }: { claim: Claim }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const navigation = useAppNavigation();

  return (
    <Card role="group" aria-label={t('title')}>
      <ClaimLines claim={claim} />
      {claim.freightReductionFen > 0 && <Caption>{t('reductionHint')}</Caption>}
      <Divider />
      <LinkRow
        label={claimStrings('orderNumber', { number: claim.orderNumber })}
        detail={claimStrings(claim.kind)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: claim.orderId })}
      />
    </Card>
  );
}

function PayeeCard({ claim, payee }: { claim: Claim; payee: Payee }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const { formatDateTime } = useFormat();
  const { transferredAt, transferReference } = claim;

  return (
    <Card title={claimStrings('payee')}>
      <Column>
        <Text>{payee.accountName}</Text>
        <Text>{formatAccountNumber(payee.accountNumber)}</Text>
        <Caption>{payee.bankName}</Caption>
      </Column>
      {transferredAt !== null && (
        <ValueRow label={t('transferredAt')} value={formatDateTime(transferredAt)} />
      )}
      {transferReference !== null && (
        <ValueRow label={t('transferReference')} value={transferReference} />
      )}
    </Card>
  );
}

function AttachedEvidence({ claim }: { claim: Claim }): ReactNode {
  const t = useStrings();
  const api = useApi();
  const navigation = useAppNavigation();

  return (
    <EvidenceCard evidence={claim.evidence}>
      <ShareFileButton
        variant="tinted"
        icon={FileText}
        label={t('openReport')}
        fileName={getReportFileName(claim.number, 'pdf')}
        fetchFile={() => api.getClaimReport({ params: { claimId: claim.id } })}
      />
      {claim.evidence.receipts.length > 0 && (
        <Button
          variant="tinted"
          icon={FileCheck}
          label={t('openReceipts')}
          onPress={() => navigation.navigate('Receipts', { orderId: claim.orderId })}
        />
      )}
    </EvidenceCard>
  );
}

export function ClaimDetailScreen({ navigation, route }: ScreenProps<'ClaimDetail'>): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const query = useClaim(route.params.claimId);
  const [openDialog, setOpenDialog] = useState<'payee' | 'withdraw' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function renderMainAction(claim: Claim): ReactNode {
    if (claim.state === 'approved') {
      return (
        <ActionGuard action="setPayee">
          <Button
            variant={claim.payee ? 'tinted' : 'filled'}
            label={t(claim.payee ? 'changePayee' : 'addPayee')}
            onPress={() => setOpenDialog('payee')}
          />
        </ActionGuard>
      );
    }
    if (!isClaimOpen(claim) || countRemainingAnswers(claim.events) <= 0) return null;

    const isAsked = claim.state === 'information_requested';
    return (
      <ActionGuard action="claim">
        <Button
          variant={isAsked ? 'filled' : 'tinted'}
          label={isAsked ? claimStrings('answer') : t('addMore')}
          onPress={() => navigation.navigate('ClaimAnswer', route.params)}
        />
      </ActionGuard>
    );
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={query.data && renderMainAction(query.data)}
    >
      <QueryView query={query}>
        {(claim) => (
          <>
            <StateBanner claim={claim} />
            <SummaryCard claim={claim} />
            {claim.payee && <PayeeCard claim={claim} payee={claim.payee} />}
            <HistoryCard claim={claim} />
            <AttachedEvidence claim={claim} />
            {isClaimOpen(claim) && (
              <IfPermitted permission="dispatch">
                <Button
                  variant="plain"
                  tone="danger"
                  label={t('withdraw')}
                  onPress={() => setOpenDialog('withdraw')}
                />
              </IfPermitted>
            )}
            {openDialog === 'payee' && <PayeeDialog claim={claim} onClose={closeDialog} />}
            {openDialog === 'withdraw' && <WithdrawDialog claim={claim} onClose={closeDialog} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
