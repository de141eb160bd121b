import { findFirstDeparture, type Departure, type Lane } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { Button } from '../../ui/button';
import { isCutoffMissed, MissedCutoffBanner } from '../timetable/missed-cutoff-banner';
import { useDraft } from './draft';
import { useDraftPrice } from './draft-price';
import { getDraftLane, useDraftValues } from './draft-validation';

const useStrings = defineStrings({
  choose: { en: 'Choose a departure', zh: '重选班次' },
});

/** Null unless the draft's window has passed together with its departure's cut-off. */
export function useMissedDeparture(): { lane: Lane; departure: Departure } | null {
  const { timetable } = useConfig();
  const now = useServerTime();
  const { window } = useDraft();
  const values = useDraftValues();
  const lane = getDraftLane(values);
  if (!lane || !window || window === 'now' || values.window) return null;

  const departure = findFirstDeparture(timetable, lane, window);
  return departure && isCutoffMissed(departure, now) ? { lane, departure } : null;
}

export function DraftCutoffBanner({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useStrings();
  const missedDeparture = useMissedDeparture();
  const { data: quote } = useDraftPrice();
  if (!missedDeparture) return null;

  return (
    <MissedCutoffBanner {...missedDeparture} legDurationsSec={quote?.legDurationsSec}>
      {onChoose && <Button variant="tinted" label={t('choose')} onPress={onChoose} />}
    </MissedCutoffBanner>
  );
}
