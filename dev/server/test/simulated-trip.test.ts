import { addMs, MINUTE } from '@coldchain/domain';
import range from 'lodash/range';
import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import { buildTempTarget } from '../../../apps/server/test/support/temp-targets';
import { getVerdict } from '../../../apps/server/test/support/temperature';
import { createShipmentInTransit } from '../src';
import { reportTelemetry } from '../src/fleet/simulated-trip';

test.for([
  [false, 'in_band'],
  [true, 'out_of_band'],
])(
  'with isWarm %s, a trip with the narrowest range is %s',
  async ([isWarm, verdict], { stack }) => {
    const shipment = await createShipmentInTransit(stack, buildTempTarget(13, 14));
    const { carrier, params } = shipment;
    const trip = await carrier.api.getTrip({ params });
    const times = range(20).map((minute) => addMs(trip.pickedUpAt, minute * MINUTE));
    await stack.clock.setTime(times.at(-1));

    await reportTelemetry(carrier.api, { trip, elapsedTicks: 0 }, { isWarm }, times);

    expect(await getVerdict(shipment)).toBe(verdict);
  },
);
