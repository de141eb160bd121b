import { formatChinaTime } from '@coldchain/domain';
import clamp from 'lodash/clamp';

import type { SimulatedFleet } from '../fleet/simulated-fleet';
import type { SimulatedOperations } from '../fleet/simulated-operations';
import type { TripControls } from '../fleet/simulated-trip';
import type { Stack } from '../stack';
import { registerPage, SAME_ORIGIN_ONLY } from './pages';

const MAX_SKIP_MINUTES = 7 * 24 * 60;
const MAX_LISTED_SMS = 8;

export interface Simulators {
  fleet: SimulatedFleet;
  operations: SimulatedOperations;
}

/** `simulatorsReady` resolves after the server listens, because the simulators are its clients. */
export function registerControlRoutes(stack: Stack, simulatorsReady: Promise<Simulators>): void {
  const { http } = stack.server;
  registerPage(http, '/dev', 'control.html');
  registerPage(http, '/dev/control.js', 'control.js');

  http.get('/dev/state', SAME_ORIGIN_ONLY, async () => ({
    ...(await simulatorsReady).fleet.getState(),
    ...(await simulatorsReady).operations.getState(),
    chinaTime: formatChinaTime(stack.clock.now()),
    sms: stack.smsSender.outbox.slice(-MAX_LISTED_SMS).reverse(),
    payments: stack.paymentGateway.listEntries().filter(({ status }) => status.state === 'pending'),
  }));

  function registerAction<Body>(
    name: string,
    runAction: (simulators: Simulators, body: Body) => Promise<void>,
  ): void {
    http.post(`/dev/${name}`, SAME_ORIGIN_ONLY, async ({ body }) =>
      runAction(await simulatorsReady, body as Body),
    );
  }

  registerAction<{ minutes: number }>('skip-time', async ({ fleet }, { minutes }) => {
    await fleet.skipTime(clamp(minutes, 0, MAX_SKIP_MINUTES));
    stack.server.broadcastTime();
  });
  registerAction<{ isAcceptingOffers: boolean }>('accept-offers', ({ fleet }, body) =>
    fleet.setAcceptingOffers(body.isAcceptingOffers),
  );
  registerAction<{ orderId: string }>('advance-trip', ({ fleet }, { orderId }) =>
    fleet.advanceTrip(orderId),
  );
  registerAction<{ orderId: string; controls: TripControls }>('trip-controls', ({ fleet }, body) =>
    fleet.updateControls(body.orderId, body.controls),
  );
  registerAction<{ isRejectingInvoices: boolean }>('reject-invoices', ({ operations }, body) =>
    operations.setRejectingInvoices(body.isRejectingInvoices),
  );
}
