import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { usePrivacyStrings } from './strings';

export function DocumentLinks(): ReactNode {
  const t = usePrivacyStrings();
  const navigation = useAppNavigation();

  return (
    <Row wrap style={styles.links}>
      <Button variant="plain" label={t('policy')} onPress={() => navigation.navigate('Privacy')} />
      <Button
        variant="plain"
        label={t('agreement')}
        onPress={() => navigation.navigate('UserAgreement')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', gap: 0 } });
