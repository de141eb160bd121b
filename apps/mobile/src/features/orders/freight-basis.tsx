import type { Quote } from '@coldchain/contract';
import type { RatedWeight } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { Column } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption } from '../../ui/text';

export type FreightBasis = Pick<Quote, 'ratedWeight' | 'isMinFreight'>;

export const useFreightBasisStrings = defineStrings({
  ratedWeight: { en: 'Rated weight', zh: '计费重量' },
  actual: { en: 'The actual weight', zh: '按实际重量计' },
  minimum: { en: "The line's minimum weight", zh: '不足最低重量，按最低重量计' },
  volume: {
    en: 'By volume, at {{volumetricKgPerM3}} kg per m³',
    zh: '按体积折算，每方计 {{volumetricKgPerM3}} 公斤',
  },
  unknownReason: { en: "By the line's rates", zh: '按本服务的计价规则' },
  minFreight: {
    en: "Raised to this service's minimum freight",
    zh: '不足最低运费，按最低运费计',
  },
});

interface RatedWeightRowProps {
  ratedWeight: RatedWeight;
  /** Replaces the formatted weight. */
  value?: string;
}

export function RatedWeightRow({ ratedWeight, value }: RatedWeightRowProps): ReactNode {
  const t = useFreightBasisStrings();
  const { formatWeight } = useFormat();
  const { weightKg, reason, volumetricKgPerM3 } = ratedWeight;

  return (
    <Column>
      <ValueRow label={t('ratedWeight')} value={value ?? formatWeight(weightKg)} />
      <Caption>
        {t([reason, 'unknownReason'], { volumetricKgPerM3: String(volumetricKgPerM3) })}
      </Caption>
    </Column>
  );
}

export function MinFreightNote(): ReactNode {
  const t = useFreightBasisStrings();
  return <Caption>{t('minFreight')}</Caption>;
}
