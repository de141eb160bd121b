import type { Alert } from '@coldchain/domain';
import { formatCelsius } from '@coldchain/presentation';

import { useFormat } from '../../i18n/format';
import { useAlertStrings } from './strings';

/** Returns a function that describes an alert in the user's language. */
export function useAlertText(): (alert: Alert) => string {
  const t = useAlertStrings();
  const { formatDateTime } = useFormat();

  return ({ kind, sensorId, celsius, since, late }) => {
    const key = kind === 'silence' && sensorId !== null ? 'sensorSilence' : kind;
    const description = t([key, 'unknownKind'], {
      sensor: sensorId ?? '',
      celsius: celsius === null ? '' : formatCelsius(celsius),
      time: formatDateTime(since),
    });
    return late ? t('late', { description }) : description;
  };
}
