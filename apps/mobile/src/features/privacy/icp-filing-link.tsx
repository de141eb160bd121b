import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useConfig } from '../../api/config';
import { Caption } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePrivacyStrings } from './strings';

const MINISTRY_LOOKUP_URL = 'https://beian.miit.gov.cn/';

export function IcpFilingLink(): ReactNode {
  const t = usePrivacyStrings();
  const { operator } = useConfig();
  if (!operator) return null;

  return (
    <Touchable role="link" onPress={() => void Linking.openURL(MINISTRY_LOOKUP_URL)}>
      <Caption centered color="primary">
        {t('icpFiling', { number: operator.icpFilingNumber })}
      </Caption>
    </Touchable>
  );
}
