import type { TrackingLink } from '@coldchain/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { Platform, Share, StyleSheet } from 'react-native';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { getOrderKey } from '../../api/query-cache';
import { useApi, useServices } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { getWebAppUrl } from '../../platform/api-url';
import { Button } from '../../ui/button';
import { ConfirmActions, Dialog } from '../../ui/dialog';
import { QueryView } from '../../ui/query-view';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { useOrder } from '../orders/queries';
import { useTrackingStrings } from './strings';

interface StopKey {
  orderId: string;
  seq: number;
}

/** Names the order and the stop that a link is for. */
function StopLine({ orderId, seq }: StopKey): ReactNode {
  const { formatRegion, formatStop } = useFormat();
  const { data: order } = useOrder(orderId);
  const stop = order?.stops.find((candidate) => candidate.seq === seq);
  if (!order || !stop) return null;

  const parts = [order.number, formatStop(seq, order.stops.length), formatRegion(stop.address)];
  return <Text bold>{parts.join(' · ')}</Text>;
}

function LinkDetails({ link, onRevoke }: { link: TrackingLink; onRevoke: () => void }): ReactNode {
  const t = useTrackingStrings();
  const { formatDateTime } = useFormat();
  const url = `${getWebAppUrl(useServices().apiUrl)}/track/${link.token}`;
  const [isCopied, setIsCopied] = useState(false);

  return (
    <>
      <Text selectable color="primary">
        {url}
      </Text>
      <Caption>{t('expiry', { time: formatDateTime(link.expiresAt) })}</Caption>
      {Platform.OS !== 'web' && (
        <Button label={t('share')} onPress={() => void Share.share({ message: url })} />
      )}
      <Button
        variant="tinted"
        label={t(isCopied ? 'copied' : 'copy')}
        onPress={() => void setStringAsync(url).then(setIsCopied)}
      />
      <Button variant="plain" tone="danger" label={t('revoke')} onPress={onRevoke} />
    </>
  );
}

function TrackingLinkDialog({
  params,
  onClose,
}: {
  params: StopKey;
  onClose: () => void;
}): ReactNode {
  const { orderId, seq } = params;
  const t = useTrackingStrings();
  const api = useApi();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const query = useQuery({
    queryKey: getOrderKey(orderId, 'tracking-links'),
    queryFn: () => api.listTrackingLinks({ params: { orderId } }),
    select: (links) => links.find(({ stopSeq }) => stopSeq === seq) ?? null,
    gcTime: 0,
    meta: { isTransient: true },
  });
  const createLink = useMutation({
    mutationFn: () => sendIdempotentRequest(() => api.createTrackingLink({ params })),
    onSuccess: () => query.refetch(),
  });
  const revokeLink = useMutation({
    mutationFn: () => sendIdempotentRequest(() => api.revokeTrackingLink({ params })),
    onSuccess() {
      showToast({ tone: 'success', title: t('revoked') });
      onClose();
    },
  });

  if (isConfirming) {
    return (
      <Dialog title={t('revokeTitle')} onClose={onClose}>
        <StopLine {...params} />
        <ConfirmActions
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          mutation={revokeLink}
          onConfirm={() => revokeLink.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      </Dialog>
    );
  }

  return (
    <Dialog title={t('link')} onClose={onClose}>
      <StopLine {...params} />
      <Text color="neutral">{t('explanation')}</Text>
      <QueryView query={query}>
        {(link) =>
          link ? (
            <LinkDetails link={link} onRevoke={() => setIsConfirming(true)} />
          ) : (
            <SubmitButton
              label={t('create')}
              mutation={createLink}
              onPress={() => createLink.mutate()}
            />
          )
        }
      </QueryView>
    </Dialog>
  );
}

export function TrackingLinkButton(params: StopKey): ReactNode {
  const t = useTrackingStrings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        icon={Link}
        label={t('link')}
        aria-label={t('stopLink', { seq: params.seq })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TrackingLinkDialog params={params} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
