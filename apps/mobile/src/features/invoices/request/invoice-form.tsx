import { MAX_ORDERS_PER_INVOICE, type Invoice, type InvoiceOrder } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { FlashListRef } from '@shopify/flash-list';
import sumBy from 'lodash/sumBy';
import { useRef, useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation/routes';
import { ChoiceCard } from '../../../ui/choice-card';
import { useDiscardGuard } from '../../../ui/discard-guard';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SubmitButton } from '../../../ui/submit-button';
import { FieldError, Heading, Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { InvoiceOrderLines, InvoiceOrderList } from '../invoice-order-list';
import { useRequestInvoice } from '../queries';
import { useInvoiceStrings } from '../strings';
import { MonthPicker } from './month-picker';
import { useOrderSelection, type InitialSelection } from './order-selection';
import { useRecipient } from './recipient';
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

export function InvoiceForm(initialSelection: InitialSelection): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<InvoiceOrder>>(null);
  const [showErrors, setShowErrors] = useState(false);
  const { titleId, email, emailInput, hasTypedEmail, setTitleId, setEmailInput } = useRecipient();
  const selection = useOrderSelection(initialSelection);
  const selectionProblem = findSelectionProblem(selection.selectedOrders);
  const mutation = useRequestInvoice();
  const { discardDialog, allowLeaving } = useDiscardGuard(hasTypedEmail);

  function showInvoice({ id: invoiceId }: Invoice): void {
    allowLeaving();
    navigation.replace('InvoiceDetail', { invoiceId });
  }

  function submitRequest(): void {
    if (!titleId || !email) listRef.current?.scrollToTop({ animated: true });
    if (!titleId || !email || selectionProblem) return setShowErrors(true);

    setShowErrors(false);
    mutation.mutate(
      { titleId, email, orderIds: selection.selectedOrders.map(({ id }) => id) },
      { onSuccess: showInvoice },
    );
  }

  const header = (
    <>
      <Heading>{t('title')}</Heading>
      <TitlePicker titleId={titleId} onChange={setTitleId} />
      <FieldError>{showErrors && !titleId && t('titleRequired')}</FieldError>
      <TextField
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={emailInput}
        onChangeText={setEmailInput}
        error={showErrors && !email && t('emailInvalid')}
      />
      <Heading>{t('orders')}</Heading>
      <MonthPicker selection={selection} />
    </>
  );

  const footer = (
    <>
      <SelectionTotal orders={selection.selectedOrders} />
      <FieldError>
        {showErrors && selectionProblem && t(selectionProblem, { limit: MAX_ORDERS_PER_INVOICE })}
      </FieldError>
      <SubmitButton
        label={t('submit')}
        mutation={mutation}
        disabled={!selection.isLoaded}
        onPress={submitRequest}
      />
    </>
  );

  return (
    <Screen scrollable={false} title={t('request')} footer={footer}>
      <InvoiceOrderList
        ref={listRef}
        header={header}
        orders={selection.ordersQuery?.data}
        renderOrder={(order) => (
          <ChoiceCard
            role="checkbox"
            isSelected={selection.isSelected(order)}
            onPress={() => selection.toggleOrders([order])}
          >
            <InvoiceOrderLines order={order} />
          </ChoiceCard>
        )}
      />
      {discardDialog}
    </Screen>
  );
}
