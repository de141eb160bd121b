import {
  suggestEarliestWindow,
  type Instant,
  type PickupPlan,
  type TripPlan,
} from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { FeasibilityBanner } from './feasibility-banner';
import { getArrivalChoices, HourPicker } from './hour-picker';
import { useArrivalStrings } from './strings';

interface LatestArrivalFieldProps extends Pick<TripPlan, 'legDurationsSec'> {
  /** Undefined until a pickup time is chosen. */
  pickup: PickupPlan | undefined;
  value: Instant | null;
  onChange: (value: Instant | null) => void;
}

export function LatestArrivalField({
  pickup,
  legDurationsSec = [],
  value,
  onChange,
}: LatestArrivalFieldProps): ReactNode {
  const t = useArrivalStrings();
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const plan = { ...(pickup ?? suggestEarliestWindow(now)), legDurationsSec };
  const { days, suggestedAt } = getArrivalChoices(plan);
  const valueKey = legDurationsSec.length > 1 ? 'latestArrivalAtLastStop' : 'latestArrivalValue';

  function toggleLatestArrival(isOn: boolean): void {
    setIsPickerOpen(isOn);
    onChange(isOn ? suggestedAt : null);
  }

  return (
    <>
      <SwitchRow
        label={t('latestArrival')}
        detail={value ? t(valueKey, { time: formatDateTime(value) }) : t('latestArrivalHint')}
        value={value !== null}
        onChange={toggleLatestArrival}
      />
      {value !== null && (
        <>
          {isPickerOpen ? (
            <HourPicker days={days} value={value} onChange={onChange} />
          ) : (
            <Button variant="plain" label={t('changeTime')} onPress={() => setIsPickerOpen(true)} />
          )}
          {pickup && (
            <FeasibilityBanner plan={plan} latestArrivalAt={value}>
              <Button
                variant="tinted"
                label={t('acceptLater', { time: formatDateTime(suggestedAt) })}
                onPress={() => onChange(suggestedAt)}
              />
            </FeasibilityBanner>
          )}
          <Caption>{t('latestArrivalUse')}</Caption>
        </>
      )}
    </>
  );
}
