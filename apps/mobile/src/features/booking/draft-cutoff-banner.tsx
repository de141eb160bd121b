import { findFirstDeparture } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { defineStrings } from '../../i18n/define-strings';
import { Button } from '../../ui/button';
import { MissedCutoffBanner } from '../timetable/missed-cutoff-banner';
import { useDraft } from './draft';
import { getDraftLane, useDraftValues } from './draft-validation';

const useStrings = defineStrings({
  choose: { en: 'Choose a departure', zh: '重选班次' },
});

/** For a draft whose window has passed together with its departure's cut-off. */
export function DraftCutoffBanner({ onChoose }: { onChoose?: () => void }): ReactNode {
  const t = useStrings();
  const { timetable } = useConfig();
  const { window } = useDraft();
  const values = useDraftValues();
  const lane = getDraftLane(values);
  const departure =
    lane && window && window !== 'now' && findFirstDeparture(timetable, lane, window);
  if (!departure || values.window) return null;

  return (
    <MissedCutoffBanner lane={lane} departure={departure}>
      {onChoose && <Button variant="tinted" label={t('choose')} onPress={onChoose} />}
    </MissedCutoffBanner>
  );
}
