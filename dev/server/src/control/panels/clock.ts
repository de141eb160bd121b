import { formatChinaTime } from '@coldchain/domain';
import clamp from 'lodash/clamp';

import type { Panel } from '../panel';
import type { Simulation } from '../simulation';

const MAX_SKIP_MINUTES = 7 * 24 * 60;
const SKIP_MINUTES_BY_LABEL = {
  '5 minutes': 5,
  '11 minutes': 11,
  '16 minutes': 16,
  '2 hours': 120,
  '1 day': 24 * 60,
};

export function createClockPanel({ stack, fleet }: Simulation): Panel {
  const buttons = Object.entries(SKIP_MINUTES_BY_LABEL).map(([label, minutes]) => ({
    label: `Skip ${label}`,
    action: 'skip-time',
    body: { minutes },
  }));

  return {
    title: 'Clock',
    listRows: () => [{ text: `${formatChinaTime(stack.clock.now())} (China)` }, { buttons }],
    actions: {
      async 'skip-time'({ minutes }: { minutes: number }) {
        await fleet.skipTime(clamp(minutes, 0, MAX_SKIP_MINUTES));
        stack.server.broadcastTime();
      },
    },
  };
}
