import type { ColumnMeaning } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';
import { TERMS } from '@coldchain/presentation';

/** Marks the sample row, which an import skips. Its phones are invalid too. */
export const SAMPLE_STOP_ADDRESS = '浙江省杭州市余杭区示例路2号';

interface TemplateColumn {
  meaning: ColumnMeaning;
  width: number;
  sample: string | Record<Language, string>;
}

export const TEMPLATE_COLUMNS: TemplateColumn[] = [
  {
    meaning: 'reference',
    width: 22,
    sample: { en: 'Example (not imported)', zh: '示例（不会导入）' },
  },
  {
    meaning: 'pickupTime',
    width: 24,
    sample: { en: 'Jan 12 08:00-11:00', zh: '1月12日 08:00-11:00' },
  },
  { meaning: 'pickupAddress', width: 36, sample: '上海市浦东新区示例路1号' },
  { meaning: 'pickupContact', width: 16, sample: { en: 'Warehouse desk', zh: '仓库值班' } },
  { meaning: 'pickupPhone', width: 16, sample: '138XXXXXXXX' },
  { meaning: 'stopAddress', width: 36, sample: SAMPLE_STOP_ADDRESS },
  { meaning: 'stopContact', width: 16, sample: { en: 'Receiving desk', zh: '收货专员' } },
  { meaning: 'stopPhone', width: 16, sample: '139XXXXXXXX' },
  { meaning: 'goodsName', width: 16, sample: { en: 'Shrimp', zh: '虾仁' } },
  { meaning: 'goodsCategory', width: 18, sample: TERMS.aquatic },
  { meaning: 'temperature', width: 14, sample: TERMS.frozen },
  { meaning: 'weightKg', width: 14, sample: '6000' },
  { meaning: 'volumeM3', width: 14, sample: '18' },
  { meaning: 'pieces', width: 10, sample: '300' },
  { meaning: 'serviceType', width: 18, sample: TERMS.dedicated },
  { meaning: 'latestArrival', width: 18, sample: { en: 'Jan 12 18:00', zh: '1月12日 18:00' } },
  { meaning: 'declaredYuan', width: 20, sample: '' },
  { meaning: 'driverNote', width: 30, sample: { en: 'Call an hour ahead', zh: '提前一小时联系' } },
];
