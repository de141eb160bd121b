import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, FieldError } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePrivacyStrings } from './strings';

interface ConsentCheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  showError: boolean;
}

export function ConsentCheckbox({
  isChecked,
  onChange,
  showError,
}: ConsentCheckboxProps): ReactNode {
  const t = usePrivacyStrings();
  const navigation = useAppNavigation();

  return (
    <Column>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={styles.checkbox}
        >
          <Row>
            <Icon
              icon={isChecked ? SquareCheck : Square}
              color={isChecked ? 'primary' : 'outline'}
              size={24}
            />
            <Caption color="text">{t('consent')}</Caption>
          </Row>
        </Touchable>
        <Button variant="plain" label={t('read')} onPress={() => navigation.navigate('Privacy')} />
      </Row>
      <FieldError>{showError && !isChecked && t('consentRequired')}</FieldError>
    </Column>
  );
}

const styles = StyleSheet.create({ checkbox: { flex: 1 } });
