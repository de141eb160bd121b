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
import { useFinishSignIn } from '../sign-in/finish-sign-in';
import { CouponTerms } from './coupon-terms';
import { useClaimGift, useGift } from './queries';
import { useCouponStrings } from './strings';

export function WelcomeGiftScreen({ route }: ScreenProps<'WelcomeGift'>): ReactNode {
  const t = useCouponStrings();
  const query = useGift();
  const claimGift = useClaimGift();
  const finishSignIn = useFinishSignIn(route.params);

  const claimButton = (
    <SubmitButton
      label={t('claim')}
      mutation={claimGift}
      onPress={() => claimGift.mutate(undefined, { onSuccess: finishSignIn })}
    />
  );

  return (
    <Screen title={t('gift')} footer={query.data?.length ? claimButton : null}>
      <QueryView query={query}>
        {(gift) =>
          gift.length === 0 ? (
            <EmptyState
              icon={Gift}
              title={t('noGift')}
              action={{ label: t('continue'), onPress: finishSignIn }}
            />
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
