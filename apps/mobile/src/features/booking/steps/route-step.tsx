import { MAX_STOPS } from '@coldchain/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Card, TouchableCard } from '../../../ui/card';
import { useIsWithinDoubleTap } from '../../../ui/double-tap';
import { SortableList } from '../../../ui/gestures/sortable-list';
import { Column } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { FieldError } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useOrderStrings } from '../../orders/strings';
import { useDraft, useUpdateDraft, type DraftStop } from '../draft';
import { findQuotedCityCode } from '../draft-addresses';
import { useDraftNavigation } from '../draft-navigation';
import { findDraftRouteProblem } from '../draft-validation';
import { AddressOffers } from './address-offers';
import { DraftAddressLines } from './draft-address-lines';
import { RemovedStopBar } from './removed-stop-bar';
import { RouteProblemBanner } from './route-problem-banner';
import type { StepProps } from './step-props';
import { StopCard } from './stop-card';

const useStrings = defineStrings({
  addPickup: { en: 'Add pickup address', zh: '填写装货地址' },
  addStop: { en: 'Add drop-off stop', zh: '添加卸货地址' },
  pickupRequired: { en: 'Enter the pickup address', zh: '请填写装货地址' },
  stopRequired: { en: 'Add at least one drop-off stop', zh: '请至少添加一个卸货地址' },
});

interface StopRemoval {
  stop: DraftStop;
  index: number;
}

export function RouteStep({ showErrors, failedAttemptCount }: StepProps): ReactNode {
  const t = useStrings();
  const orderStrings = useOrderStrings();
  const { formatCity } = useFormat();
  const { openAddressForm } = useDraftNavigation();
  const draft = useDraft();
  const { serviceType, pickup, stops } = draft;
  const routeProblem = findDraftRouteProblem(draft, useConfig());
  const updateDraft = useUpdateDraft();
  const listRef = useRef<FlatList<DraftStop>>(null);
  const [removals, setRemovals] = useState<StopRemoval[]>([]);
  const lastRemoval = removals.at(-1);
  // A removal moves another control under the finger.
  const isInert = useIsWithinDoubleTap(removals.length) && lastRemoval !== undefined;

  // Whenever the list is long enough to scroll, the step's error is in its header.
  useEffect(() => {
    if (failedAttemptCount > 0) listRef.current?.scrollToOffset({ offset: 0 });
  }, [failedAttemptCount]);

  function moveStop(from: number, to: number): void {
    const reorderedStops = [...stops];
    const movedStops = reorderedStops.splice(from, 1);
    reorderedStops.splice(to, 0, ...movedStops);
    updateDraft({ stops: reorderedStops });
  }

  function formatQuotedCity(slot: string): string | undefined {
    const cityCode = findQuotedCityCode(draft, slot);
    return cityCode && formatCity(cityCode);
  }

  function removeStop(removal: StopRemoval): void {
    updateDraft({ stops: stops.filter((stop) => stop !== removal.stop) });
    setRemovals([...removals, removal]);
  }

  function undoRemoval({ stop, index }: StopRemoval): void {
    updateDraft({ stops: [...stops.slice(0, index), stop, ...stops.slice(index)] });
    setRemovals(removals.slice(0, -1));
  }

  const header = (
    <Column gap="md" style={styles.header}>
      {routeProblem && <RouteProblemBanner problem={routeProblem} />}
      <AddressOffers />
      {pickup ? (
        <TouchableCard onPress={() => openAddressForm('pickup')}>
          <DraftAddressLines label={orderStrings('pickup')} address={pickup} />
        </TouchableCard>
      ) : (
        <Card>
          <LinkRow
            icon={MapPin}
            label={t('addPickup')}
            detail={formatQuotedCity('pickup')}
            onPress={() => openAddressForm('pickup')}
          />
          <FieldError>{showErrors && t('pickupRequired')}</FieldError>
        </Card>
      )}
    </Column>
  );

  const footer = (
    <Card>
      <LinkRow
        icon={Plus}
        label={t('addStop')}
        detail={formatQuotedCity('new')}
        onPress={() => openAddressForm('new')}
      />
      <FieldError>{showErrors && stops.length === 0 && t('stopRequired')}</FieldError>
    </Card>
  );

  return (
    <Column fill style={isInert && styles.inert}>
      <SortableList
        ref={listRef}
        data={stops}
        keyExtractor={({ key }) => key}
        onReorder={({ from, to }) => moveStop(from, to)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={stops.length < MAX_STOPS[serviceType] ? footer : null}
        renderItem={({ item, index, startDrag }) => (
          <StopCard
            stop={item}
            seq={index + 1}
            stopCount={stops.length}
            onEdit={() => openAddressForm(item.key)}
            onDragStart={startDrag}
            onMove={(offset) => moveStop(index, index + offset)}
            onRemove={() => removeStop({ stop: item, index })}
          />
        )}
      />
      {lastRemoval && stops.length < MAX_STOPS.dedicated && (
        <RemovedStopBar stop={lastRemoval.stop} onUndo={() => undoRemoval(lastRemoval)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  inert: { pointerEvents: 'box-only' },
  header: { marginBottom: SPACING.md },
});
