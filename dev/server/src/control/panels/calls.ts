import { buildToggle, type Panel } from '../panel';
import type { Simulation } from '../simulation';

const MAX_LISTED_CALLS = 8;

export function createCallsPanel({ stack: { voiceCaller } }: Simulation): Panel {
  if (!voiceCaller) return { title: 'Calls', listRows: () => [] };

  return {
    title: 'Calls',
    hint: "Skip 11 minutes after an excursion's SMS without acknowledging it.",
    listRows() {
      const { calls, isAnswering } = voiceCaller;
      const callRows = calls
        .slice(-MAX_LISTED_CALLS)
        .reverse()
        .map(({ phone, template, params, status }) => ({
          text: [phone, template, ...Object.values(params), status].join(' · '),
        }));
      const toggle = buildToggle('Answer calls', 'answer-calls', 'isAnswering', isAnswering);
      return [{ buttons: [toggle] }, ...callRows];
    },
    actions: {
      'answer-calls': ({ isAnswering }: { isAnswering: boolean }) => {
        voiceCaller.isAnswering = isAnswering;
        return Promise.resolve();
      },
    },
  };
}
