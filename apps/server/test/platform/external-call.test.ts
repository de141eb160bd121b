import noop from 'lodash/noop';
import { expect, test, vi } from 'vitest';

import { callExternalService } from '../../src/platform/external-call';
import { hasUnknownOutcome } from '../../src/platform/unknown-outcome-error';
import { useFakeTimeouts } from '../support/fake-timeouts';

test('a call that times out has an unknown outcome', async () => {
  useFakeTimeouts();
  const call = callExternalService(
    { log: { warn: noop } },
    'The provider',
    () => new Promise(noop),
  );
  const isOutcomeUnknown = call.catch(hasUnknownOutcome);

  await vi.runAllTimersAsync();

  expect(await isOutcomeUnknown).toBe(true);
});
