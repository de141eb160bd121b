import { hasErrorCode, type Receipt, type TrackedDelivery } from '@coldchain/contract';
import { findDeliveryException, hasTripEnded } from '@coldchain/domain';
import { describeFindings } from '@coldchain/presentation';
import compact from 'lodash/compact';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { useTrackedImage } from '../../api/image-queries';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import type { ScreenProps } from '../../navigation/routes';
import { Card, HeroCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { ArrivalText } from '../arrivals/arrival-text';
import { ForecastText } from '../arrivals/forecast-text';
import { RouteMap } from '../map/route-map';
import { useOrderText } from '../orders/order-text';
import { useOrderStrings } from '../orders/strings';
import { ReceiptCard } from '../receipts/receipt-card';
import { ShareReceiptButton } from '../receipts/share-receipt-button';
import { useReceiptStrings } from '../receipts/strings';
import { CurrentTemperature } from '../temperature/current-temperature';
import { LateStepsBanner } from '../temperature/late-steps-banner';
import { StatisticsCard } from '../temperature/statistics-card';
import { SuspectProbeBanner } from '../temperature/suspect-probe-banner';
import { TemperatureChart } from '../temperature/temperature-chart';
import { useTrackedDelivery, useTrackedTemperature, useTrackingApi } from './queries';
import { useTrackingStrings } from './strings';

const NO_STOP_MARKS = [] as const;

interface DeliveryProps {
  token: string;
  delivery: TrackedDelivery;
}

function DeliveryStatus({ delivery }: { delivery: TrackedDelivery }): ReactNode {
  const t = useTrackingStrings();
  const terms = useTerms();
  const orderStrings = useOrderStrings();
  const { language, formatDateTime, formatRegion } = useFormat();
  const {
    orderNumber: number,
    destination,
    status,
    plate,
    arrival,
    arrivedAt,
    unloadedAt,
    receipt,
  } = delivery;
  const exceptionText =
    receipt && findDeliveryException(receipt) && describeFindings(receipt, language);
  const statusTime = unloadedAt ?? arrivedAt;
  const goods = compact([
    delivery.goodsName,
    delivery.pieces && orderStrings('pieces', { count: delivery.pieces }),
  ]);

  function getStatusLabel(): string {
    if (exceptionText) return terms('deliveryException');
    if (status === 'pending_match' || status === 'matched') return t('awaitingPickup');
    return arrivedAt && !unloadedAt ? t('arrived') : terms([status, 'unknownStatus']);
  }

  return (
    <HeroCard>
      <Caption bold color="onBrandMuted">
        {t('destination', { number, region: formatRegion(destination) })}
      </Caption>
      <Heading aria-live="polite" size="display" color="onBrand">
        {getStatusLabel()}
      </Heading>
      {exceptionText !== null && <Text color="onBrand">{exceptionText}</Text>}
      {status === 'cancelled' && <Text color="onBrand">{t('cancelledHint')}</Text>}
      {arrival && <ArrivalText isOnBrand estimate={arrival} />}
      {delivery.forecast && <ForecastText isOnBrand forecast={delivery.forecast} />}
      {statusTime !== null && (
        <Text bold color="onBrand">
          {formatDateTime(statusTime)}
        </Text>
      )}
      {goods.length > 0 && <Text color="onBrandMuted">{goods.join(' · ')}</Text>}
      {plate !== null && <Text color="onBrandMuted">{t('vehicle', { plate })}</Text>}
    </HeroCard>
  );
}

function DeliveryTemperature({ token, delivery }: DeliveryProps): ReactNode {
  const t = useTrackingStrings();
  const { formatTarget } = useOrderText();
  const recordQuery = useTrackedTemperature(token, delivery);
  const record = recordQuery.data;
  const hasReadings = record !== undefined && record.series.length > 0;
  const { pickedUpAt, unloadedAt } = delivery;

  return (
    <>
      <Card title={t('temperature')}>
        {pickedUpAt !== null && unloadedAt === null && (
          <CurrentTemperature conditions={delivery} trip={{ ...delivery, pickedUpAt }} />
        )}
        <Text color="neutral">{formatTarget(delivery)}</Text>
        {pickedUpAt === null && <Caption>{t('temperaturePending')}</Caption>}
        {pickedUpAt !== null && record && (
          <TemperatureChart record={record} stops={NO_STOP_MARKS} />
        )}
      </Card>
      <LateStepsBanner
        lateSteps={delivery.lateSteps}
        stopCount={1}
        excludedReadings={record?.excludedReadings}
      />
      {hasReadings && <SuspectProbeBanner record={record} />}
      {hasReadings && <StatisticsCard record={record} />}
      {!record && <QueryPlaceholder query={recordQuery} />}
    </>
  );
}

function PendingReceipt(): ReactNode {
  const t = useTrackingStrings();
  const receiptStrings = useReceiptStrings();

  return (
    <Card title={receiptStrings('title')}>
      <Caption>{t('receiptPending')}</Caption>
    </Card>
  );
}

function DeliveryReceipt({
  token,
  delivery,
  receipt,
}: DeliveryProps & { receipt: Receipt }): ReactNode {
  const receiptStrings = useReceiptStrings();
  const api = useTrackingApi(token);
  const imageQuery = useTrackedImage(token, api.getTrackedReceiptImage);

  return (
    <ReceiptCard title={receiptStrings('title')} receipt={receipt} imageQuery={imageQuery}>
      <ShareReceiptButton
        orderNumber={delivery.orderNumber}
        stopSeq={receipt.stopSeq}
        fetchPdf={(query) => api.getTrackedReceiptPdf({ query })}
      />
    </ReceiptCard>
  );
}

/** The page that a consignee opens, with no account. */
export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactNode {
  const { token } = route.params;
  const t = useTrackingStrings();
  const query = useTrackedDelivery(token);

  return (
    <Screen isRoot title={t('title')}>
      {hasErrorCode(query.error, 'unauthorized') ? (
        <EmptyState icon={Unlink} title={t('invalid')} detail={t('invalidHint')} />
      ) : (
        <QueryView query={query}>
          {(delivery) => (
            <>
              <DeliveryStatus delivery={delivery} />
              {!hasTripEnded(delivery.status) && (
                <RouteMap
                  pickup={null}
                  stops={[delivery.destination]}
                  vehicle={delivery.position}
                />
              )}
              {delivery.status !== 'cancelled' && (
                <DeliveryTemperature token={token} delivery={delivery} />
              )}
              {delivery.receipt && (
                <DeliveryReceipt token={token} delivery={delivery} receipt={delivery.receipt} />
              )}
              {!delivery.receipt && delivery.unloadedAt !== null && <PendingReceipt />}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
