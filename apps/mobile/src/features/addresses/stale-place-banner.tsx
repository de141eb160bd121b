import type { Market } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useNameField } from './place-text';

const useStrings = defineStrings({
  outsideMarket: {
    en: 'This address does not name {{market}}, so it does not get the market rate.',
    zh: '地址中没有“{{market}}”，不能按市场专线计价。',
  },
  keepMarket: { en: 'It is inside the market', zh: '就在该市场内' },
  movedStreet: {
    en: 'The street has changed, so its earlier map position will not be used.',
    zh: '详细地址已更改，原来的地图定位将不再使用。',
  },
  keepPosition: { en: 'Keep the position', zh: '保留原定位' },
});

interface StalePlaceBannerProps {
  market: Market | undefined;
  onKeepPlace: () => void;
}

export function StalePlaceBanner({ market, onKeepPlace }: StalePlaceBannerProps): ReactNode {
  const t = useStrings();
  const nameField = useNameField();
  const title = market ? t('outsideMarket', { market: market[nameField] }) : t('movedStreet');

  return (
    <Banner tone="warning" title={title}>
      <Button
        variant="tinted"
        label={t(market ? 'keepMarket' : 'keepPosition')}
        onPress={onKeepPlace}
      />
    </Banner>
  );
}
