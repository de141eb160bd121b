import type { Position } from '@coldchain/contract';
import { CITIES, computeHaversineKm } from '@coldchain/domain';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useMapStrings } from './strings';

const NEAR_CITY_RADIUS_KM = 20;

/** Says where the vehicle last was, from the bundled city table, so it needs no map or network. */
export function LastPosition({ position }: { position: Position }): ReactNode {
  const t = useMapStrings();
  const { formatCity, formatDateTime } = useFormat();
  const nearestCity = minBy(CITIES, ({ center }) => computeHaversineKm(center, position));
  if (!nearestCity) return null;

  const distanceKm = computeHaversineKm(nearestCity.center, position);
  const description = t(
    distanceKm <= NEAR_CITY_RADIUS_KM ? 'vehicleNearCity' : 'vehicleAwayFromCity',
    { city: formatCity(nearestCity.code), km: round(distanceKm, -1) },
  );

  return (
    <Row style={styles.row}>
      <Icon icon={Truck} size={16} />
      <Caption color="text" style={styles.description}>
        {description}
      </Caption>
      <Caption>{formatDateTime(position.at)}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  description: { flex: 1 },
});
