import {
  getCurrentTemperature,
  getTempLimits,
  type Instant,
  type Reading,
  type SensorConditions,
  type TempTarget,
} from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';

import { isLivePausedAtom, serverStateAtom, useHasNetwork } from '../../api/connectivity';
import { useServerTime } from '../../api/server-clock';
import type { BadgeProps } from '../../ui/badge';
import { HasFetchFailedContext } from '../../ui/query-view';
import { useOrderStrings } from './strings';

const APPEARANCES = {
  in_band: { tone: 'success', icon: CircleCheck },
  out_of_band: { tone: 'danger', icon: TriangleAlert },
  offline: { tone: 'warning', icon: CloudOff },
  partly_offline: { tone: 'warning', icon: CloudOff },
  suspect_probe: { tone: 'warning', icon: TriangleAlert },
  waiting: { tone: 'neutral', icon: Thermometer },
  disconnected: { tone: 'neutral', icon: WifiOff },
  unknown_band: { tone: 'warning', icon: Thermometer },
} as const;

export interface TemperatureStatus extends BadgeProps {
  /** The worst current reading, or the last one if every sensor is offline. */
  reading: Reading | null;
}

function useIsReceivingReadings(): boolean {
  const hasNetwork = useHasNetwork();
  const serverState = useAtomValue(serverStateAtom);
  const isLivePaused = useAtomValue(isLivePausedAtom);
  const hasFetchFailed = use(HasFetchFailedContext);
  return hasNetwork && serverState === 'reachable' && !isLivePaused && !hasFetchFailed;
}

export function useTemperatureStatus(
  conditions: SensorConditions,
  trip: TempTarget & { pickedUpAt: Instant },
): TemperatureStatus {
  const t = useOrderStrings();
  const isReceivingReadings = useIsReceivingReadings();
  const { state, reading } = getCurrentTemperature(conditions, trip, useServerTime());

  // Without the band's limits, the app cannot tell that a reading is in range.
  if (state === 'in_band' && getTempLimits(trip).max === Infinity) {
    return { ...APPEARANCES.unknown_band, label: t('unknown_band'), reading };
  }

  // Without a connection, old readings say nothing about the sensors.
  const isMissingReadings = state === 'offline' || state === 'partly_offline';
  const displayState = isMissingReadings && !isReceivingReadings ? 'disconnected' : state;
  return { ...APPEARANCES[displayState], label: t(displayState), reading };
}
