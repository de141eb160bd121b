import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, FieldError } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { DocumentLinks } from './document-links';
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

  return (
    <Column>
      <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
        <Row>
          <Icon
            icon={isChecked ? SquareCheck : Square}
            color={isChecked ? 'primary' : 'outline'}
            size={24}
          />
          <Caption color="text">{t('consent')}</Caption>
        </Row>
      </Touchable>
      <FieldError>{showError && !isChecked && t('consentRequired')}</FieldError>
      <DocumentLinks />
    </Column>
  );
}
