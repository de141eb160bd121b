import { createOperationsClient } from './scenarios';
import type { Stack } from './stack';

export const SAMPLE_OPERATOR = {
  name: '示例运营方',
  phone: '400-000-0000',
  email: 'privacy@freight.example',
  address: '示例市示例路1号',
  icpFilingNumber: '京ICP备00000000号-1A',
};

/** Keeps an operator that is already set. */
export async function seedOperator(stack: Stack): Promise<void> {
  const operations = createOperationsClient(stack);
  const { operator } = await operations.getConfig();
  if (!operator) await operations.setConfigOverride({ body: { operator: SAMPLE_OPERATOR } });
}
