import { getCity, type Place, type PlatformConfig } from '@coldchain/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useNameField } from '../addresses/place-text';
import { useStartBooking } from '../booking/start-booking';
import { IfPermitted } from '../colleagues/permission-guards';
import { useCoverageStrings } from './strings';

interface ServiceBadgeProps {
  service: 'pickup' | 'delivery';
  isOffered: boolean;
}

function ServiceBadge({ service, isOffered }: ServiceBadgeProps): ReactNode {
  const t = useCoverageStrings();
  if (isOffered) return <Badge tone="success" icon={Check} label={t(service)} />;
  return <Badge tone="neutral" icon={X} label={t(`${service}NotOffered`)} />;
}

export function RegionCard({
  region,
  coverage,
}: { region: Place } & Pick<PlatformConfig, 'coverage'>): ReactNode {
  const t = useCoverageStrings();
  const terms = useTerms();
  const nameField = useNameField();
  const startBooking = useStartBooking();
  const regionName = useFormat().formatRegion(region);
  const hasPickup = coverage.pickupCities.includes(region.cityCode);
  const hasDelivery = coverage.deliveryCities.includes(region.cityCode);

  return (
    <Card role="group" aria-label={regionName}>
      <Column>
        <Text bold>{regionName}</Text>
        <Caption>{getCity(region.cityCode).province[nameField]}</Caption>
      </Column>
      <Row wrap spread>
        <Caption color="text">{terms('consolidated')}</Caption>
        <Row wrap>
          <ServiceBadge service="pickup" isOffered={hasPickup} />
          <ServiceBadge service="delivery" isOffered={hasDelivery} />
        </Row>
      </Row>
      {!(hasPickup && hasDelivery) && (
        <>
          <Text color="neutral">{t('dedicatedServes', { region: regionName })}</Text>
          <IfPermitted permission="dispatch">
            <Button
              variant="tinted"
              label={t('bookDedicated')}
              onPress={() => startBooking('dedicated')}
            />
          </IfPermitted>
        </>
      )}
    </Card>
  );
}
