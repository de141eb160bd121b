import { useQueryClient } from '@tanstack/react-query';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { refreshQueries } from '../../api/query-cache';
import { useIsSignedIn } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { DraftCard } from '../booking/draft-card';
import { ActionGuard } from '../colleagues/action-guard';
import { MembershipEndedBanner } from '../colleagues/membership-ended-banner';
import { IfPermitted } from '../colleagues/permission-guards';
import { ReceivedInvitations } from '../colleagues/received-invitations';
import { useScopeMembership } from '../colleagues/user-accounts';
import { GiftLink } from '../coupons/gift-link';
import { GuestGiftLink } from '../coupons/guest-gift-link';
import { InboxButton } from '../notifications/inbox-button';
import { ImportLink, UnfinishedImportCard } from '../order-import/import-links';
import { QuickPriceLink } from '../quick-price/quick-price-link';
import { BookingGuard } from '../standing/booking-guard';
import { ActiveShipments } from './active-shipments';
import { AttentionTiles } from './attention-tiles';
import { FrequentRoutes } from './frequent-routes';
import { ServiceCards } from './service-cards';
import { useHomeStrings } from './strings';

function CoverageLink(): ReactNode {
  const t = useHomeStrings();
  const navigation = useAppNavigation();
  const { pickupCities, deliveryCities } = useConfig().coverage;

  return (
    <Card>
      <LinkRow
        icon={MapPinned}
        label={t('coverage')}
        detail={t('coverageDetail', {
          pickupCount: pickupCities.length,
          deliveryCount: deliveryCities.length,
        })}
        onPress={() => navigation.navigate('Coverage')}
      />
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const t = useCommonStrings();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const hasColleagues = (useScopeMembership()?.memberCount ?? 1) > 1;

  return (
    <Screen
      isRoot
      title={t('appName')}
      headerAction={isSignedIn && <InboxButton />}
      onRefresh={() => refreshQueries(queryClient)}
    >
      {isSignedIn && <AttentionTiles />}
      <MembershipEndedBanner />
      <BookingGuard />
      <ReceivedInvitations />
      <ActionGuard action="book">
        <DraftCard />
        <UnfinishedImportCard />
        <QuickPriceLink />
        <ServiceCards />
        {hasColleagues && <ImportLink />}
      </ActionGuard>
      {isSignedIn ? (
        <>
          <IfPermitted permission="manage">
            <GiftLink />
          </IfPermitted>
          <ActiveShipments />
          <IfPermitted permission="dispatch">
            <FrequentRoutes />
            {!hasColleagues && <ImportLink />}
          </IfPermitted>
        </>
      ) : (
        <GuestGiftLink />
      )}
      <CoverageLink />
    </Screen>
  );
}
