import type { Device } from '@coldchain/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useDeleteListEntry } from '../../api/list-mutations';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useDeviceStrings } from './strings';

const DEVICES_KEY = getResourceKey('devices');

function RemoveDeviceDialog({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}): ReactNode {
  const t = useDeviceStrings();
  const api = useApi();
  const { formatDateTime } = useFormat();
  const { id: deviceId, name, signedInAt } = device;
  const removal = useDeleteListEntry(DEVICES_KEY, deviceId, () =>
    api.signOutDevice({ params: { deviceId } }),
  );

  return (
    <ConfirmDialog
      title={t('removeTitle')}
      message={t('removeMessage', { name: name ?? t('unnamed'), time: formatDateTime(signedInAt) })}
      confirmLabel={t('remove')}
      mutation={removal}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    />
  );
}

function DeviceCard({ device }: { device: Device }): ReactNode {
  const t = useDeviceStrings();
  const { formatDateTime } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isCurrent, signedInAt, lastActiveAt } = device;
  const name = device.name ?? t('unnamed');

  return (
    <Card role="group" aria-label={name}>
      <Text bold>{name}</Text>
      <Row>
        <Column fill gap="xs">
          {!isCurrent && lastActiveAt !== null && (
            <Caption color="text">
              {t('lastActive', { time: formatDateTime(lastActiveAt) })}
            </Caption>
          )}
          <Caption>{t('signedIn', { time: formatDateTime(signedInAt) })}</Caption>
        </Column>
        {isCurrent ? (
          <Badge tone="primary" label={t('current')} />
        ) : (
          <Button
            variant="tinted"
            tone="danger"
            label={t('remove')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      {isConfirming && (
        <RemoveDeviceDialog device={device} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}

export function DevicesScreen(): ReactNode {
  const t = useDeviceStrings();
  const api = useApi();
  // A change of `lastActiveAt` sends no event.
  const query = useQuery({ queryKey: DEVICES_KEY, queryFn: () => api.listDevices(), staleTime: 0 });

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <Caption>{t('hint')}</Caption>
      <QueryView query={query}>
        {(devices) => devices.map((device) => <DeviceCard key={device.id} device={device} />)}
      </QueryView>
    </Screen>
  );
}
