import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { PlaceholderScreen } from '../../../ui/placeholder-screen';
import { useOrder } from '../../orders/queries';
import { useClaimPreview } from '../queries';
import { useClaimStrings } from '../strings';
import { ClaimForm } from './claim-form';

export function NewClaimScreen({ route }: ScreenProps<'NewClaim'>): ReactNode {
  const t = useClaimStrings();
  const orderQuery = useOrder(route.params.orderId);
  const previewQuery = useClaimPreview(route.params.orderId);

  if (orderQuery.data && previewQuery.data) {
    return <ClaimForm order={orderQuery.data} preview={previewQuery.data} />;
  }
  return (
    <PlaceholderScreen
      title={t('fileClaim')}
      query={previewQuery.data ? orderQuery : previewQuery}
    />
  );
}
