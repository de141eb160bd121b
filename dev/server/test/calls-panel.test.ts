import { expect } from 'vitest';

import { advanceMinutes, createAlertedShipment } from '../../../apps/server/test/support/alerts';
import { test } from '../../../apps/server/test/support/fixtures';
import { createCallsPanel } from '../src/control/panels/calls';
import { pressButton } from './support/panels';

test('with Answer calls off, a call is listed as unanswered', async ({ stack }) => {
  const panel = createCallsPanel({ stack });
  const { shipper, order } = await createAlertedShipment(stack);

  await pressButton(panel, 'Answer calls');
  await advanceMinutes(stack, 5, 11);

  expect(panel.listRows()).toContainEqual({
    text: `${shipper.user.phone} · temperature_alert · ${order.number} · 1 · unanswered`,
  });
});
