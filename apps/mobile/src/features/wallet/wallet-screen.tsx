import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useIsSignedIn } from '../../api/session';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { CouponList } from '../coupons/coupon-list';
import { GiftLink } from '../coupons/gift-link';
import { SignInPrompt } from '../sign-in/require-sign-in';
import { AmountDueCard } from './amount-due-card';
import { useWalletStrings } from './strings';
import { WalletOverview } from './wallet-overview';

export function WalletScreen(): ReactNode {
  const t = useWalletStrings();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen isRoot title={t('wallet')} onRefresh={() => refreshQueries(queryClient)}>
      {isSignedIn ? (
        <>
          <AmountDueCard />
          <WalletOverview />
          <GiftLink />
          <Heading>{t('coupons')}</Heading>
          <CouponList />
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
