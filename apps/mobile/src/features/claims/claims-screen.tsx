import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { defineStrings } from '../../i18n/define-strings';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { ClaimCard } from './claim-card';
import { useClaims } from './queries';
import { useClaimStrings } from './strings';

const useStrings = defineStrings({
  empty: { en: 'No claims', zh: '暂无理赔' },
  hint: {
    en: 'If goods arrive spoiled, damaged or short, open the order within {{count}} days of unloading to file a claim.',
    zh: '货物变质、受损或短少时，请在卸货后 {{count}} 天内打开运单申请理赔。',
  },
  hint_one: {
    en: 'If goods arrive spoiled, damaged or short, open the order within a day of unloading to file a claim.',
    zh: '货物变质、受损或短少时，请在卸货后 1 天内打开运单申请理赔。',
  },
});

export function ClaimsScreen(): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const hint = t('hint', { count: useConfig().claims.windowDays });

  return (
    <Screen scrollable={false} title={claimStrings('claims')}>
      <PagedList
        query={useClaims()}
        renderItem={(claim) => <ClaimCard claim={claim} />}
        emptyState={<EmptyState icon={ShieldCheck} title={t('empty')} detail={hint} />}
      />
    </Screen>
  );
}
