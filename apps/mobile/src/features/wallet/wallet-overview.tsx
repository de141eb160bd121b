import { formatMonth, formatYuan } from '@coldchain/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../i18n/language';
import { useAppNavigation } from '../../navigation/routes';
import { HeroCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCurrentMonth, useStatementTotals } from './queries';
import { useWalletStrings } from './strings';

const LINKS = [
  { route: 'Statement', icon: FileSpreadsheet },
  { route: 'Invoices', icon: ReceiptText },
  { route: 'PaymentHistory', icon: CreditCard },
  { route: 'Claims', icon: ShieldCheck },
] as const;

export function WalletOverview(): ReactNode {
  const t = useWalletStrings();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const month = useCurrentMonth();
  const { data: totals } = useStatementTotals(month);

  return (
    <HeroCard>
      <Caption bold color="onBrandMuted">
        {t('paidInMonth', { month: formatMonth(month, language) })}
      </Caption>
      <Text size="display" color="onBrand">
        {totals ? formatYuan(totals.netFen) : '—'}
      </Text>
      {totals?.compensationFen ? (
        <Caption color="onBrandMuted">
          {t('compensationReceived', { amount: formatYuan(totals.compensationFen) })}
        </Caption>
      ) : null}
      <Row wrap style={styles.links}>
        {LINKS.map(({ route, icon }) => (
          <Touchable key={route} style={styles.link} onPress={() => navigation.navigate(route)}>
            <Icon icon={icon} color="onBrand" size={22} />
            <Caption bold centered color="onBrand">
              {t(route)}
            </Caption>
          </Touchable>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: SPACING.sm },
  link: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
