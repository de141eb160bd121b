import { findDialNumber } from '@coldchain/domain';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useConfig, useConfigQuery } from '../../api/config';
import { useIsSignedIn } from '../../api/session';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CopyRow } from '../../ui/copy-row';
import { QueryPlaceholder } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { listCityCodes } from '../orders/order-text';
import { useOrder } from '../orders/queries';
import { useHelpStrings } from './strings';
import { TermsCard } from './terms-card';
import { TroubleshootingCard } from './troubleshooting-card';

function SupportCard(): ReactNode {
  const t = useHelpStrings();
  const query = useConfigQuery();
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { operator } = query.data;
  if (!operator)
    return <Banner tone="warning" title={t('noOperator')} detail={t('noOperatorDetail')} />;

  return (
    <Card title={t('support')}>
      <CopyRow label={operator.name} value={operator.phone} />
      <CopyRow label={t('email')} value={operator.email} />
    </Card>
  );
}

function OrderNumberCard({ orderId }: { orderId: string }): ReactNode {
  const t = useHelpStrings();
  const { formatRoute } = useFormat();
  const query = useOrder(orderId);
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <Card title={t('orderNumber')}>
      <CopyRow label={formatRoute(listCityCodes(query.data))} value={query.data.number} />
    </Card>
  );
}

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactNode {
  const orderId = route.params?.orderId;
  const t = useHelpStrings();
  const isSignedIn = useIsSignedIn();
  const { operator } = useConfig();
  const dialNumber = operator && findDialNumber(operator.phone);

  return (
    <Screen
      title={t('title')}
      footer={
        dialNumber && (
          <Button
            label={t('call')}
            icon={Phone}
            onPress={() => void Linking.openURL(`tel:${dialNumber}`)}
          />
        )
      }
    >
      <SupportCard />
      {orderId !== undefined && isSignedIn && <OrderNumberCard orderId={orderId} />}
      <TroubleshootingCard />
      <TermsCard />
    </Screen>
  );
}
