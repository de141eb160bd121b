import type { Invoice } from '@coldchain/contract';
import { formatChinaDate } from '@coldchain/domain';
import compact from 'lodash/compact';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { InvoiceSummary } from './invoice-summary';
import { useInvoices } from './queries';
import { useInvoiceStrings } from './strings';

function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const { id: invoiceId, title, kind, createdAt, orderCount, rejectionReason } = invoice;

  return (
    <TouchableCard onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}>
      <InvoiceSummary invoice={invoice} />
      <Column gap="xs">
        <Text>{title}</Text>
        <Caption>
          {compact([
            formatChinaDate(createdAt),
            t('orderCount', { count: orderCount }),
            kind === 'special' && t(kind),
          ]).join(' · ')}
        </Caption>
        {invoice.reversalState === 'requested' && (
          <Caption color="primary">{t('reversalRequested')}</Caption>
        )}
        {invoice.emailState === 'failed' && (
          <Caption color="danger">{t('emailFailed', { email: invoice.email })}</Caption>
        )}
        {rejectionReason !== null && <Caption color="danger">{rejectionReason}</Caption>}
      </Column>
    </TouchableCard>
  );
}

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>): ReactNode {
  const t = useInvoiceStrings();

  return (
    <Screen
      scrollable={false}
      title={t('invoices')}
      headerAction={
        <Button
          variant="plain"
          label={t('titles')}
          onPress={() => navigation.navigate('InvoiceTitles')}
        />
      }
      footer={
        <SubmitButton label={t('request')} onPress={() => navigation.navigate('NewInvoice')} />
      }
    >
      <PagedList
        query={useInvoices()}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        emptyState={
          <EmptyState icon={ReceiptText} title={t('noInvoices')} detail={t('invoiceableHint')} />
        }
      />
    </Screen>
  );
}
