import { suggestEarliestWindow } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { ChoiceCard } from '../../ui/choice-card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useOrderStrings } from './strings';
import { formatWindowEnd } from './window-text';

export function PickupNowChoice(props: { isSelected: boolean; onPress: () => void }): ReactNode {
  const t = useOrderStrings();
  const window = suggestEarliestWindow(useServerTime());

  return (
    <ChoiceCard isNested {...props}>
      <Icon icon={Zap} color="primary" />
      <Column fill>
        <Text bold>{t('pickupNow')}</Text>
        <Caption>
          {t('pickupNowWindow', {
            start: formatClockTime(window.windowStart),
            end: formatWindowEnd(window),
          })}
        </Caption>
      </Column>
    </ChoiceCard>
  );
}
