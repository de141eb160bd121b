import type { EvidenceSummary } from '@coldchain/contract';
import { describeFindings, formatCelsius } from '@coldchain/presentation';
import compact from 'lodash/compact';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import FileCheck from 'lucide-react-native/icons/file-check';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

const useStrings = defineStrings({
  title: { en: 'Attached for you', zh: '自动附上的证据' },
  hint: {
    en: 'Fixed at the moment of filing. Later readings, notes or receipts do not change it.',
    zh: '以提交时的内容为准，之后的读数、备注或回单不会改变这些证据。',
  },
  report: { en: 'Temperature report', zh: '温度报告' },
  noExcursions: { en: 'No excursion recorded', zh: '无超温记录' },
  excursions: {
    en: '{{count}} excursions. The longest lasted {{duration}} and reached {{peak}}.',
    zh: '超温 {{count}} 次，最长持续 {{duration}}，达到 {{peak}}。',
  },
  excursions_one: {
    en: '1 excursion. It lasted {{duration}} and reached {{peak}}.',
    zh: '超温 1 次，持续 {{duration}}，达到 {{peak}}。',
  },
  alerts: { en: '{{count}} alerts', zh: '{{count}} 条温度告警' },
  alerts_one: { en: '1 alert', zh: '1 条温度告警' },
  note: { en: 'Your note: {{note}}', zh: '您的备注：{{note}}' },
  receipt: { en: 'Receipt signed by {{signer}}', zh: '电子回单（{{signer}}签收）' },
});

interface EvidenceItemProps {
  icon: LucideIcon;
  label: string;
  detail: string;
}

function EvidenceItem({ icon, label, detail }: EvidenceItemProps): ReactNode {
  return (
    <Row gap="md">
      <Icon icon={icon} color="primary" />
      <Column fill>
        <Text>{label}</Text>
        {detail !== '' && <Caption>{detail}</Caption>}
      </Column>
    </Row>
  );
}

interface EvidenceCardProps {
  evidence: EvidenceSummary;
  /** Actions, shown below the items. */
  children?: ReactNode;
}

export function EvidenceCard({ evidence, children }: EvidenceCardProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { formatDuration } = useFormat();
  const { excursionCount, longestExcursion, alertCount, alerts, receipts } = evidence;
  const notes = uniq(compact(map(alerts, 'acknowledgementNote')));
  const excursionText = longestExcursion
    ? t('excursions', {
        count: excursionCount,
        duration: formatDuration(longestExcursion.seconds),
        peak: formatCelsius(longestExcursion.peakCelsius),
      })
    : t('noExcursions');

  return (
    <Card title={t('title')}>
      <EvidenceItem icon={Thermometer} label={t('report')} detail={excursionText} />
      {alertCount > 0 && (
        <EvidenceItem
          icon={Bell}
          label={t('alerts', { count: alertCount })}
          detail={notes.map((note) => t('note', { note })).join('\n')}
        />
      )}
      {receipts.map((receipt) => (
        <EvidenceItem
          key={receipt.stopSeq}
          icon={FileCheck}
          label={t('receipt', { signer: receipt.signer })}
          detail={describeFindings(receipt, language)}
        />
      ))}
      <Caption>{t('hint')}</Caption>
      {children}
    </Card>
  );
}
