import type { Order } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useArrivalStrings } from '../arrivals/strings';
import { useOrderText } from '../orders/order-text';
import { DepartureRows } from '../timetable/departure-rows';
import { useOrderDetailStrings } from './strings';

export function ShipmentDetailsCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const arrivalStrings = useArrivalStrings();
  const terms = useTerms();
  const { formatTarget, formatLoad, formatService, formatWindow } = useOrderText();
  const { formatDateTime } = useFormat();
  const { goodsName, driverNote, reference, declaredValueFen, warehouseDelivery } = order;

  return (
    <Card title={t('shipment')}>
      {reference !== null && <ValueRow label={t('reference')} value={reference} />}
      <ValueRow label={t('service')} value={formatService(order)} />
      {goodsName && <ValueRow label={t('goodsName')} value={goodsName} />}
      <ValueRow
        label={t('goods')}
        value={`${terms(order.goodsCategory)} · ${formatTarget(order)}`}
      />
      <ValueRow label={t('load')} value={formatLoad(order)} />
      <ValueRow label={t('window')} value={formatWindow(order)} />
      {order.departure && <DepartureRows departure={order.departure} />}
      {order.latestArrivalAt && (
        <ValueRow
          label={arrivalStrings('latestArrival')}
          value={formatDateTime(order.latestArrivalAt)}
        />
      )}
      {declaredValueFen !== null && (
        <ValueRow label={t('declaredValue')} value={formatYuan(declaredValueFen)} />
      )}
      {warehouseDelivery && (
        <ValueRow
          label={t('warehouse')}
          value={`${warehouseDelivery.name} · ${warehouseDelivery.appointmentNo}`}
        />
      )}
      {warehouseDelivery?.appointmentAt && (
        <ValueRow
          label={t('appointment')}
          value={formatDateTime(warehouseDelivery.appointmentAt)}
        />
      )}
      {driverNote && (
        <Column gap="xs">
          <Text color="neutral">{t('driverNote')}</Text>
          <Text selectable>{driverNote}</Text>
        </Column>
      )}
    </Card>
  );
}
