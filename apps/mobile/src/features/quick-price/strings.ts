import { defineStrings } from '../../i18n/define-strings';

export const useQuickPriceStrings = defineStrings({
  title: { en: 'Quick price', zh: '快速查价' },
  teaser: { en: 'Cost and arrival between two cities', zh: '选两个城市，运费和时效一目了然' },
  from: { en: 'From', zh: '装货城市' },
  to: { en: 'To', zh: '卸货城市' },
  band: { en: 'Temperature band', zh: '温区' },
});
