import type { ReactNode } from 'react';

import { useConfigQuery } from '../../api/config';
import { Card } from '../../ui/card';
import { QueryPlaceholder } from '../../ui/query-view';
import { ValueRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AGREEMENT_SECTIONS, useAgreementStrings } from './agreement-strings';
import { IcpFilingLink } from './icp-filing-link';
import { POLICY_SECTIONS, usePolicyStrings } from './policy-strings';
import { usePrivacyStrings } from './strings';

function Section({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Card title={title}>
      <Text color="neutral">{text}</Text>
    </Card>
  );
}

function OperatorCard(): ReactNode {
  const t = usePrivacyStrings();
  const configQuery = useConfigQuery();
  if (!configQuery.data) return <QueryPlaceholder query={configQuery} />;

  const { operator } = configQuery.data;
  if (!operator) return <Section title={t('operator')} text={t('operatorUnset')} />;

  return (
    <Card title={t('operator')}>
      <Text>{t('operatorName', { name: operator.name })}</Text>
      <ValueRow label={t('operatorPhone')} value={operator.phone} />
      <ValueRow label={t('operatorEmail')} value={operator.email} />
      <ValueRow label={t('operatorAddress')} value={operator.address} />
    </Card>
  );
}

function DocumentScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen title={title}>
      <OperatorCard />
      {children}
      <IcpFilingLink />
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  const t = usePrivacyStrings();
  const policy = usePolicyStrings();

  return (
    <DocumentScreen title={t('policy')}>
      {POLICY_SECTIONS.map((name) => (
        <Section key={name} title={policy(name)} text={policy(`${name}Text`)} />
      ))}
    </DocumentScreen>
  );
}

export function UserAgreementScreen(): ReactNode {
  const t = usePrivacyStrings();
  const agreement = useAgreementStrings();

  return (
    <DocumentScreen title={t('agreement')}>
      {AGREEMENT_SECTIONS.map((name) => (
        <Section key={name} title={agreement(name)} text={agreement(`${name}Text`)} />
      ))}
    </DocumentScreen>
  );
}
