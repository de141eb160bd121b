import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { TouchableCard } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useQuickPriceStrings } from './strings';

export function QuickPriceLink(): ReactNode {
  const t = useQuickPriceStrings();
  const navigation = useAppNavigation();

  return (
    <TouchableCard onPress={() => navigation.navigate('QuickPrice')} style={styles.card}>
      <Row gap="md">
        <IconTile icon={Calculator} size={20} />
        <Column fill>
          <Text bold>{t('title')}</Text>
          <Caption>{t('teaser')}</Caption>
        </Column>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
