import type { Order } from '@coldchain/contract';
import { findDeliveryException } from '@coldchain/domain';
import { describeOutcome } from '@coldchain/presentation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useHelpStrings } from '../help/strings';
import { useReceipts } from '../receipts/queries';
import { useReceiptStrings } from '../receipts/strings';

interface Notice {
  title: string;
  detail?: string;
}

function useNotices({ id, stops, deliveryException }: Order): Notice[] {
  const terms = useTerms();
  const { language, formatStop } = useFormat();
  const { data: receipts = [] } = useReceipts(id);
  const notices = receipts.filter(findDeliveryException).map((receipt) => {
    const stop = stops.length > 1 ? `${formatStop(receipt.stopSeq, stops.length)} · ` : '';
    return { title: stop + describeOutcome(receipt, language), detail: receipt.notes ?? undefined };
  });

  // The order names its exception also while the receipts are not loaded.
  return notices.length === 0 && deliveryException
    ? [{ title: terms([deliveryException, 'deliveryException']) }]
    : notices;
}

function ExceptionActions({ order }: { order: Order }): ReactNode {
  const t = useReceiptStrings();
  const helpStrings = useHelpStrings();
  const navigation = useAppNavigation();
  const params = { orderId: order.id };

  return (
    <Row wrap style={styles.links}>
      <Button
        variant="plain"
        tone="danger"
        label={t('check')}
        style={styles.link}
        onPress={() => navigation.navigate('Receipts', params)}
      />
      <Button
        variant="plain"
        tone="danger"
        label={helpStrings('getHelp')}
        style={styles.link}
        onPress={() => navigation.navigate('Help', params)}
      />
    </Row>
  );
}

function ReceiptBanners({ order }: { order: Order }): ReactNode {
  const notices = useNotices(order);
  // Once it is claimed, an exception only explains the claim's card.
  const isClaimed = Boolean(order.claimState);

  return notices.map((notice, index) => (
    <Banner key={notice.title} tone={isClaimed ? 'neutral' : 'danger'} {...notice}>
      {!isClaimed && index === notices.length - 1 && <ExceptionActions order={order} />}
    </Banner>
  ));
}

/** One banner per receipt with an exception. */
export function DeliveryExceptionBanners({ order }: { order: Order }): ReactNode {
  // An order that an earlier release cached has no `deliveryException`, so its receipts decide.
  if (order.receiptCount === 0 || order.deliveryException === null) return null;
  return <ReceiptBanners order={order} />;
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly', gap: 0 },
  link: { paddingHorizontal: SPACING.xs },
});
