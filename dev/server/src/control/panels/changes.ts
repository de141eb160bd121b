import { hasErrorCode, type ApiClient, type ChangeParams, type Trip } from '@coldchain/contract';
import { addMs, canChangeWeight, SECOND } from '@coldchain/domain';

import { proposeWeight } from '../../scenarios';
import { buildToggle, type Panel, type PanelRow } from '../panel';
import type { Simulation } from '../simulation';

/** Long enough for the app to show the `proposed` state. */
const ANSWER_DELAY = 4 * SECOND;
const DECLINE_REASON = '新地址绕路太远。The new address is too far off the route.';
const WEIGHT_FACTORS = { 'Weigh 20% more': 1.2, 'Weigh 20% less': 0.8 };

function buildTripRow({ id: orderId, number, weightKg, pendingChangeKind }: Trip): PanelRow {
  const text = `${number} · ${weightKg} kg`;
  if (pendingChangeKind) return { text: `${text} · a new ${pendingChangeKind} awaits an answer` };

  const buttons = Object.entries(WEIGHT_FACTORS).map(([label, factor]) => ({
    label,
    action: 'propose-weight',
    body: { orderId, weightKg: Math.round(weightKg * factor) },
  }));
  return { text, buttons };
}

/** Declines if the vehicle's other orders rule the address out. */
async function acceptAddress(api: ApiClient, params: ChangeParams): Promise<void> {
  await api.acceptAddressChange({ params }).catch((error: unknown) => {
    if (!hasErrorCode(error, 'conflict')) throw error;
    return api.declineAddressChange({ params });
  });
}

export function createChangesPanel({ stack, store, carrierApi: api, fleet }: Simulation): Panel {
  const isDeclining = (): boolean => store.get('isDecliningAddresses') ?? false;

  async function answerProposal(orderId: string): Promise<void> {
    const [change] = await api.listTripChanges({ params: { orderId } });
    if (change?.state !== 'proposed' || addMs(change.createdAt, ANSWER_DELAY) > stack.clock.now())
      return;

    const params = { orderId, changeId: change.id };
    if (isDeclining()) await api.declineAddressChange({ params, body: { reason: DECLINE_REASON } });
    else await acceptAddress(api, params);
  }

  return {
    title: 'Changes',
    hint: 'The carrier answers a new address after a few seconds. Hold the trip first, so that the truck does not arrive.',
    listRows() {
      const toggle = buildToggle(
        'Decline new addresses',
        'decline-addresses',
        'isDecliningAddresses',
        isDeclining(),
      );
      return [
        { buttons: [toggle] },
        ...fleet.getState().trips.filter(canChangeWeight).map(buildTripRow),
      ];
    },
    actions: {
      'decline-addresses': ({ isDecliningAddresses }: { isDecliningAddresses: boolean }) =>
        store.set('isDecliningAddresses', isDecliningAddresses),
      'propose-weight': ({ orderId, weightKg }: { orderId: string; weightKg: number }) =>
        proposeWeight({ carrier: { api }, params: { orderId } }, weightKg),
    },
    async runTick() {
      for (const trip of fleet.getState().trips) {
        if (trip.pendingChangeKind === 'address') await answerProposal(trip.id);
      }
    },
  };
}
