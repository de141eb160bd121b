import { formatChinaTime } from '@coldchain/domain';
import clamp from 'lodash/clamp';

import type { SimulatedFleet } from '../fleet/simulated-fleet';
import type { TripControls } from '../fleet/simulated-trip';
import type { Stack } from '../stack';
import { registerPage, SAME_ORIGIN_ONLY } from './pages';

const MAX_SKIP_MINUTES = 7 * 24 * 60;
const MAX_LISTED_SMS = 8;

/** `fleetReady` resolves after the server listens, because the fleet is one of its clients. */
export function registerControlRoutes(stack: Stack, fleetReady: Promise<SimulatedFleet>): void {
  const { http } = stack.server;
  registerPage(http, '/dev', 'control.html');
  registerPage(http, '/dev/control.js', 'control.js');

  http.get('/dev/state', SAME_ORIGIN_ONLY, async () => ({
    ...(await fleetReady).getState(),
    chinaTime: formatChinaTime(stack.clock.now()),
    sms: stack.smsSender.outbox.slice(-MAX_LISTED_SMS).reverse(),
    payments: stack.paymentGateway.listEntries().filter(({ status }) => status.state === 'pending'),
  }));

  function registerAction<Body>(
    name: string,
    runAction: (fleet: SimulatedFleet, body: Body) => Promise<void>,
  ): void {
    http.post(`/dev/${name}`, SAME_ORIGIN_ONLY, async ({ body }) =>
      runAction(await fleetReady, body as Body),
    );
  }

  registerAction<{ minutes: number }>('skip-time', async (fleet, { minutes }) => {
    await fleet.skipTime(clamp(minutes, 0, MAX_SKIP_MINUTES));
    stack.server.broadcastTime();
  });
  registerAction<{ isAcceptingOffers: boolean }>('accept-offers', (fleet, body) =>
    fleet.setAcceptingOffers(body.isAcceptingOffers),
  );
  registerAction<{ orderId: string }>('advance-trip', (fleet, { orderId }) =>
    fleet.advanceTrip(orderId),
  );
  registerAction<{ orderId: string; controls: TripControls }>('trip-controls', (fleet, body) =>
    fleet.updateControls(body.orderId, body.controls),
  );
}
