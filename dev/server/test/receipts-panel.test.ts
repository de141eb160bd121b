import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import { createUnloadedShipment } from '../src';
import { createReceiptsPanel } from '../src/control/panels/receipts';
import { createMemoryStore } from '../src/state-store';
import { pressButton } from './support/panels';

test("the panel's button mails an awaited paper receipt", async ({ stack }) => {
  const { shipper, carrier, params } = await createUnloadedShipment(stack, { receiptReturn: true });
  const panel = createReceiptsPanel({ carrierApi: carrier.api, store: createMemoryStore() });

  await pressButton(panel, 'Mail paper receipt');

  expect((await shipper.api.getOrder({ params })).paperReceipt.state).toBe('mailed');
  expect(await panel.listRows()).toHaveLength(1);
});
