import { formatYuan } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Card, HeroCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { useFinishSignIn } from '../sign-in/finish-sign-in';
import { CouponTerms } from './coupon-terms';
import { isWelcomeCoupon, useClaimGift, useCoupons, useGift } from './queries';
import { useCouponStrings } from './strings';

function NoGiftState({ onContinue }: { onContinue: () => void }): ReactNode {
  const t = useCouponStrings();
  const isClaimed = useCoupons().data?.some(isWelcomeCoupon);

  return (
    <EmptyState
      icon={Gift}
      title={t(isClaimed ? 'giftInWallet' : 'noGift')}
      action={{ label: t('continue'), onPress: onContinue }}
    />
  );
}

export function WelcomeGiftScreen({ route }: ScreenProps<'WelcomeGift'>): ReactNode {
  const t = useCouponStrings();
  const query = useGift();
  const claimGift = useClaimGift();
  const finishSignIn = useFinishSignIn(route.params);
  const showToast = useShowToast();

  function handleClaimed(): void {
    showToast({ tone: 'success', title: t('giftInWallet') });
    finishSignIn();
  }

  const claimButton = (
    <SubmitButton
      label={t('claim')}
      mutation={claimGift}
      onPress={() => claimGift.mutate(undefined, { onSuccess: handleClaimed })}
    />
  );

  return (
    <Screen title={t('gift')} footer={query.data?.length ? claimButton : null}>
      <QueryView query={query}>
        {(gift) =>
          gift.length === 0 ? (
            <NoGiftState onContinue={finishSignIn} />
          ) : (
            <>
              <HeroCard>
                <Icon icon={Gift} color="onBrandMuted" size={32} />
                <Text size="display" color="onBrand">
                  {formatYuan(sumBy(gift, 'valueFen'))}
                </Text>
                <Text color="onBrandMuted">{t('giftIntro')}</Text>
              </HeroCard>
              {gift.map((coupon, index) => (
                <Card key={index}>
                  <CouponTerms coupon={coupon} />
                </Card>
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
