import type { Order, StatusNote } from '@coldchain/contract';
import { listOrderActions } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { useMessageStrings } from '../notifications/strings';
import { getOrderLane } from '../orders/order-text';
import { MissedCutoffBanner } from '../timetable/missed-cutoff-banner';
import { LatePickupBanner } from './late-pickup-banner';
import { MatchNoticeBanner } from './match-notice-banner';
import { NoShowBanner } from './no-show-banner';

function StatusNoteBanner({ cause, reason }: StatusNote): ReactNode {
  const t = useMessageStrings();
  return (
    <Banner
      tone="warning"
      title={t([cause, 'unknownType'])}
      detail={t('statusReason', { reason })}
    />
  );
}

/** What has gone wrong before the pickup, and what the shipper can do about it. */
export function PickupBanners({ order }: { order: Order }): ReactNode {
  const { matchNotice, statusNote, departure } = order;
  const lane = getOrderLane(order);
  const needsNewWindow = listOrderActions(order).includes('reschedule');

  return (
    <>
      {matchNotice === 'no_show' ? (
        <NoShowBanner order={order} />
      ) : (
        <>
          {statusNote && <StatusNoteBanner {...statusNote} />}
          {matchNotice && <MatchNoticeBanner order={order} notice={matchNotice} />}
          <LatePickupBanner order={order} />
        </>
      )}
      {needsNewWindow && lane && departure && (
        <MissedCutoffBanner
          lane={lane}
          departure={departure}
          legDurationsSec={order.legDurationsSec}
        />
      )}
    </>
  );
}
