import { SECOND, toInstant, type Instant } from '@coldchain/domain';
import { atom, useAtomValue } from 'jotai';

const TICK_INTERVAL_MS = 15 * SECOND;
/** Smaller differences are network delay, and are not worth a render. */
const MIN_CORRECTION_MS = 5 * SECOND;

/** The server's clock minus the device's. Null until the server has sent its time. */
export const clockOffsetMsAtom = atom<number | null>(null);

export function toServerTime(deviceTimeMs: number, clockOffsetMs: number | null): Instant {
  return toInstant(deviceTimeMs + (clockOffsetMs ?? 0));
}

const tickAtom = atom(0);
tickAtom.onMount = (setTick) => {
  const advanceTick = (): void => setTick((tick) => tick + 1);
  const timer = setInterval(advanceTick, TICK_INTERVAL_MS);
  advanceTick();
  return () => clearInterval(timer);
};

export const serverTimeAtom = atom((get) => {
  get(tickAtom);
  return toServerTime(Date.now(), get(clockOffsetMsAtom));
});

export const syncServerTimeAtom = atom(null, (get, set, serverTime: Instant) => {
  const offsetMs = Date.parse(serverTime) - Date.now();
  const previousOffsetMs = get(clockOffsetMsAtom);
  if (previousOffsetMs === null || Math.abs(offsetMs - previousOffsetMs) > MIN_CORRECTION_MS) {
    set(clockOffsetMsAtom, offsetMs);
  }
});

/** The time by the server's clock, whatever the device's says. Updates every 15 seconds. */
export function useServerTime(): Instant {
  return useAtomValue(serverTimeAtom);
}
