import { useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { refreshQueries } from '../../api/query-cache';
import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { ActionGuard } from '../colleagues/action-guard';
import { IfPermitted } from '../colleagues/permission-guards';
import { CouponList } from '../coupons/coupon-list';
import { GiftLink } from '../coupons/gift-link';
import { SignInPrompt } from '../sign-in/require-sign-in';
import { AmountDueCard } from './amount-due-card';
import { useWalletStrings } from './strings';
import { WalletOverview } from './wallet-overview';

/** For a role without `WalletOverview`, which has this link too. */
function ClaimsLink(): ReactNode {
  const t = useWalletStrings();
  const navigation = useAppNavigation();
  return (
    <Card>
      <LinkRow
        icon={ShieldCheck}
        label={t('Claims')}
        onPress={() => navigation.navigate('Claims')}
      />
    </Card>
  );
}

export function WalletScreen(): ReactNode {
  const t = useWalletStrings();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const canViewBilling = useHasPermission('billing');

  return (
    <Screen isRoot title={t('wallet')} onRefresh={() => refreshQueries(queryClient)}>
      {isSignedIn ? (
        <>
          <AmountDueCard />
          <ActionGuard action="viewBilling">
            <WalletOverview />
          </ActionGuard>
          {!canViewBilling && <ClaimsLink />}
          <IfPermitted permission="manage">
            <GiftLink />
          </IfPermitted>
          <Heading>{t('coupons')}</Heading>
          <CouponList />
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
