import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { defineStrings } from '../../i18n/define-strings';
import { Screen } from '../../ui/screen';
import { CouponList } from '../coupons/coupon-list';
import { GiftLink } from '../coupons/gift-link';
import { SignInPrompt } from '../sign-in/require-sign-in';

const useStrings = defineStrings({ title: { en: 'Wallet', zh: '钱包' } });

export function WalletScreen(): ReactNode {
  const t = useStrings();

  return (
    <Screen isRoot title={t('title')}>
      <GiftLink />
      {useIsSignedIn() ? <CouponList /> : <SignInPrompt />}
    </Screen>
  );
}
