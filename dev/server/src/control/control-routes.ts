import { formatChinaTime } from '@coldchain/domain';

import type { Stack } from '../stack';
import { registerPage, SAME_ORIGIN_ONLY } from './pages';
import type { Panel } from './panel';
import { listPendingPayments } from './panels/payments';
import { listLatestSms } from './panels/sms';
import type { Simulation } from './simulation';

export interface Controls {
  simulation: Simulation;
  panels: Panel[];
}

/** `controlsReady` resolves after the server listens. */
export function registerControlRoutes(stack: Stack, controlsReady: Promise<Controls>): void {
  const { http } = stack.server;
  registerPage(http, '/dev', 'control.html');
  registerPage(http, '/dev/control.js', 'control.js');

  http.get('/dev/state', SAME_ORIGIN_ONLY, async () => {
    const { fleet, operations } = (await controlsReady).simulation;
    return {
      ...fleet.getState(),
      ...operations.getState(),
      chinaTime: formatChinaTime(stack.clock.now()),
      sms: listLatestSms(stack),
      payments: listPendingPayments(stack),
    };
  });

  http.get('/dev/panels', SAME_ORIGIN_ONLY, async () => {
    const { panels } = await controlsReady;
    return Promise.all(
      panels.map(async (panel) => ({
        title: panel.title,
        hint: panel.hint,
        rows: await panel.listRows(),
      })),
    );
  });

  http.post<{ Params: { action: string } }>(
    '/dev/:action',
    SAME_ORIGIN_ONLY,
    async ({ params, body }, reply) => {
      const { panels } = await controlsReady;
      const actions = new Map(panels.flatMap((panel) => Object.entries(panel.actions ?? {})));
      const runAction = actions.get(params.action);
      return runAction ? runAction(body as never) : reply.callNotFound();
    },
  );
}
