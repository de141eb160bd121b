import type { Order, Receipt, Stop } from '@coldchain/contract';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { useStoredImage } from '../../api/image-queries';
import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useOrder } from '../orders/queries';
import { useReceipts } from './queries';
import { ReceiptCard } from './receipt-card';
import { ShareReceiptButton } from './share-receipt-button';
import { useReceiptStrings } from './strings';

interface StopReceiptProps {
  order: Order;
  stop: Stop;
  receipt: Receipt;
}

function StopReceipt({ order, stop: { seq, address }, receipt }: StopReceiptProps): ReactNode {
  const { formatRegion, formatStop } = useFormat();
  const api = useApi();
  const params = { orderId: order.id, seq };
  const fetchImage = (): Promise<Response> => api.getReceiptImage({ params });
  const imageQuery = useStoredImage(`receipt-${order.id}-${seq}`, fetchImage);

  return (
    <ReceiptCard
      title={`${formatStop(seq, order.stops.length)} · ${formatRegion(address)}`}
      receipt={receipt}
      imageQuery={imageQuery}
    >
      <ShareReceiptButton
        orderNumber={order.number}
        stopSeq={seq}
        fetchPdf={(query) => api.getReceiptPdf({ params, query })}
      />
    </ReceiptCard>
  );
}

function ReceiptList({ orderId, receipts }: { orderId: string; receipts: Receipt[] }): ReactNode {
  const t = useReceiptStrings();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;

  if (!order) return <QueryPlaceholder query={orderQuery} />;
  if (receipts.length === 0) {
    return <EmptyState icon={Signature} title={t('empty')} detail={t('emptyHint')} />;
  }

  return order.stops.map((stop) => {
    const receipt = receipts.find(({ stopSeq }) => stopSeq === stop.seq);
    return receipt && <StopReceipt key={stop.seq} order={order} stop={stop} receipt={receipt} />;
  });
}

export function ReceiptsScreen({ route }: ScreenProps<'Receipts'>): ReactNode {
  const { orderId } = route.params;
  const t = useReceiptStrings();
  const query = useReceipts(orderId);

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(receipts) => <ReceiptList orderId={orderId} receipts={receipts} />}
      </QueryView>
    </Screen>
  );
}
