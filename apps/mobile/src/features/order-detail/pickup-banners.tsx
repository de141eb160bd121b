import type { Order, StatusNote } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { useMessageStrings } from '../notifications/strings';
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
  const { matchNotice, statusNote } = order;
  if (matchNotice === 'no_show') return <NoShowBanner order={order} />;

  return (
    <>
      {statusNote && <StatusNoteBanner {...statusNote} />}
      {matchNotice && <MatchNoticeBanner order={order} notice={matchNotice} />}
      <LatePickupBanner order={order} />
    </>
  );
}
