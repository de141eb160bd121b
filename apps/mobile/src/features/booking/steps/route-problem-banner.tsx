import { hasKnownLocation, type RouteProblem } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useErrorStrings } from '../../../i18n/error-text';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useRouteProblemText } from '../../orders/route-problem-text';
import { useDraft, useUpdateDraft, type Draft } from '../draft';
import { useDraftNavigation } from '../draft-navigation';

const useStrings = defineStrings({
  switchService: { en: 'Switch to a dedicated vehicle', zh: '改用冷链专车' },
  editAddress: { en: 'Edit the address', zh: '修改地址' },
});

/** The address to edit, if `problem` is one that a dedicated vehicle has too. */
function findSlotToEdit(problem: RouteProblem, { stops }: Draft): string | undefined {
  if (problem.code === 'same_place') return stops[0]?.key;
  if (problem.code !== 'location_required') return undefined;
  return problem.end === 'pickup' ? 'pickup' : stops.find((stop) => !hasKnownLocation(stop))?.key;
}

export function RouteProblemBanner({ problem }: { problem: RouteProblem }): ReactNode {
  const t = useStrings();
  const errorStrings = useErrorStrings();
  const describeProblem = useRouteProblemText();
  const { openAddressForm } = useDraftNavigation();
  const updateDraft = useUpdateDraft();
  const slot = findSlotToEdit(problem, useDraft());

  return (
    <Banner tone="danger" title={errorStrings(problem.code)} detail={describeProblem(problem)}>
      {slot ? (
        <Button label={t('editAddress')} onPress={() => openAddressForm(slot)} />
      ) : (
        <Button
          label={t('switchService')}
          onPress={() => updateDraft({ serviceType: 'dedicated' })}
        />
      )}
    </Banner>
  );
}
