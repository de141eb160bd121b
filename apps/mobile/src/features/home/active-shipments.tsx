import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/query-view';
import { Caption, Heading } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ShipmentCard } from '../order-list/shipment-card';
import { useOrderOverview } from './queries';
import { useHomeStrings } from './strings';

export function ActiveShipments(): ReactNode {
  const t = useHomeStrings();
  const query = useOrderOverview();
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { activeOrders, counts } = query.data;
  if (activeOrders.length === 0) return null;

  return (
    <Column role="group" aria-label={t('active')} gap="md" style={styles.section}>
      <Row spread>
        <Heading>{t('active')}</Heading>
        {counts.active > activeOrders.length && (
          <Caption>{t('shownCount', { shown: activeOrders.length, total: counts.active })}</Caption>
        )}
      </Row>
      {activeOrders.map((order) => (
        <ShipmentCard key={order.id} order={order} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
