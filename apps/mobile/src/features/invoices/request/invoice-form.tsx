import { MAX_ORDERS_PER_INVOICE, type Invoice, type InvoiceOrder } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { refreshQueries } from '../../../api/query-cache';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { ChoiceCard } from '../../../ui/choice-card';
import { useDiscardGuard } from '../../../ui/discard-guard';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SubmitButton } from '../../../ui/submit-button';
import { FieldError, Heading, Text } from '../../../ui/text';
import { OrderAmountLines, OrderAmountList } from '../../orders/order-amount-list';
import { EmailField } from '../email-field';
import { useIsEmailEnabled } from '../queries';
import { useInvoiceStrings } from '../strings';
import { ConfirmRequestDialog } from './confirm-request-dialog';
import { KindPicker } from './kind-picker';
import { MonthPicker } from './month-picker';
import { useOrderSelection, type InitialSelection } from './order-selection';
import { useRecipient } from './recipient';
import type { InvoiceDraft } from './submit-request';
import { TitlePicker } from './title-picker';

function findSelectionProblem(orders: InvoiceOrder[]): 'ordersRequired' | 'orderLimit' | null {
  if (orders.length === 0) return 'ordersRequired';
  return orders.length > MAX_ORDERS_PER_INVOICE ? 'orderLimit' : null;
}

function SelectionTotal({ orders }: { orders: InvoiceOrder[] }): ReactNode {
  const t = useInvoiceStrings();

  return (
    <Row spread wrap role="group" aria-label={t('selection')}>
      <Text color="neutral">{t('selectedCount', { count: orders.length })}</Text>
      <Text size="title">{formatYuan(sumBy(orders, 'amountFen'))}</Text>
    </Row>
  );
}

interface InvoiceFormProps extends InitialSelection {
  /** The request that this one repeats. */
  repeatedInvoice?: Invoice;
}

export function InvoiceForm({ repeatedInvoice, ...initialSelection }: InvoiceFormProps): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const listRef = useRef<FlashListRef<InvoiceOrder>>(null);
  const [showErrors, setShowErrors] = useState(false);
  // A snapshot, so that no refetch changes what the shipper is confirming.
  const [draft, setDraft] = useState<InvoiceDraft | null>(null);
  const { title, kind, email, emailInput, hasTypedEmail, setTitleId, setKind, setEmailInput } =
    useRecipient(repeatedInvoice);
  const isEmailEnabled = useIsEmailEnabled();
  const selection = useOrderSelection(initialSelection);
  const selectionProblem = findSelectionProblem(selection.selectedOrders);
  const { discardDialog, allowLeaving } = useDiscardGuard(hasTypedEmail);

  function openConfirmation(): void {
    if (!title || !email) listRef.current?.scrollToTop({ animated: true });
    if (!title || !email || selectionProblem) return setShowErrors(true);

    setShowErrors(false);
    Keyboard.dismiss();
    setDraft({ title, kind, email, orders: selection.selectedOrders });
  }

  function closeConfirmation(): void {
    setDraft(null);
    void refreshQueries(queryClient);
  }

  function showInvoice({ id: invoiceId }: Invoice): void {
    closeConfirmation();
    allowLeaving();
    navigation.replace('InvoiceDetail', { invoiceId });
  }

  const header = (
    <>
      <Heading>{t('title')}</Heading>
      <TitlePicker selectedTitle={title} onChange={setTitleId} />
      <FieldError>{showErrors && !title && t('titleRequired')}</FieldError>
      <KindPicker title={title} kind={kind} onChange={setKind} />
      <EmailField
        value={emailInput}
        hint={t(isEmailEnabled ? 'emailEnabledHint' : 'emailDisabledHint')}
        isInvalid={showErrors && !email}
        onChangeText={setEmailInput}
      />
      <Heading>{t('orders')}</Heading>
      <MonthPicker selection={selection} />
    </>
  );

  const footer = (
    <>
      {!draft && selection.unavailableCount > 0 && (
        <Banner tone="warning" title={t('ordersLeftOut', { count: selection.unavailableCount })} />
      )}
      <SelectionTotal orders={selection.selectedOrders} />
      <FieldError>
        {showErrors && selectionProblem && t(selectionProblem, { limit: MAX_ORDERS_PER_INVOICE })}
      </FieldError>
      <SubmitButton label={t('submit')} disabled={!selection.isLoaded} onPress={openConfirmation} />
    </>
  );

  return (
    <Screen scrollable={false} title={t('request')} footer={footer}>
      <OrderAmountList
        ref={listRef}
        header={header}
        orders={selection.ordersQuery?.data}
        renderOrder={(order) => (
          <ChoiceCard
            role="checkbox"
            isSelected={selection.isSelected(order)}
            onPress={() => selection.toggleOrders([order])}
          >
            <OrderAmountLines order={order} amountFen={order.amountFen} at={order.settledAt} />
          </ChoiceCard>
        )}
      />
      {draft && (
        <ConfirmRequestDialog draft={draft} onSubmitted={showInvoice} onClose={closeConfirmation} />
      )}
      {discardDialog}
    </Screen>
  );
}
