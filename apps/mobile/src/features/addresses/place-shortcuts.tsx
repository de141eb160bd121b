import type { PlaceSuggestion } from '@coldchain/contract';
import { getCity, type Place } from '@coldchain/domain';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApi } from '../../api/services';
import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { PickOnMapButton } from '../map/pick-on-map-button';
import { usePurposeDialog } from '../privacy/purpose-dialog';
import { getDeviceLocation, LocationDeniedError, needsPurposeDialog } from './device-location';

/** Beijing. The map opens here until a place is chosen. */
const DEFAULT_MAP_CENTER = getCity('110100').center;

const useStrings = defineStrings({
  locate: { en: 'Use my location', zh: '当前位置' },
  denied: {
    en: 'Location access is off. Search for the city instead.',
    zh: '未获得定位权限，请手动搜索城市。',
  },
  failed: {
    en: 'Could not find your location. Search for the city instead.',
    zh: '定位失败，请手动搜索城市。',
  },
});

/** `placeText` is set if the place has a street address of its own. */
export type SelectPlace = (place: Place, placeText?: string) => void;

interface PlaceShortcutsProps {
  place: Place | null;
  canLocate: boolean;
  onSelect: SelectPlace;
}

/** The ways to choose a place without typing: the device's location and the map. */
export function PlaceShortcuts({ place, canLocate, onSelect }: PlaceShortcutsProps): ReactNode {
  const t = useStrings();
  const api = useApi();
  const { confirmPurpose, purposeDialog } = usePurposeDialog('location');
  const locating = useMutation({ mutationFn: findDevicePlace });

  /** Returns null if the user dismisses the purpose dialog. */
  async function findDevicePlace(): Promise<PlaceSuggestion | null> {
    if ((await needsPurposeDialog()) && !(await confirmPurpose())) return null;

    const point = await getDeviceLocation();
    const reply = await api.reverseGeocode({ query: { ...point, datum: 'wgs84' } });
    if (!reply.place) throw new Error('reverseGeocode found no place at the device location');
    return reply.place;
  }

  function selectSuggestion(suggestion: PlaceSuggestion | null): void {
    if (suggestion) onSelect(suggestion, suggestion.text);
  }

  return (
    <>
      <Row wrap>
        {canLocate && !place && (
          <Button
            variant="tinted"
            icon={LocateFixed}
            label={t('locate')}
            isLoading={locating.isPending}
            onPress={() => locating.mutate(undefined, { onSuccess: selectSuggestion })}
            style={styles.shortcut}
          />
        )}
        <View style={styles.shortcut}>
          <PickOnMapButton center={place ?? DEFAULT_MAP_CENTER} onPick={selectSuggestion} />
        </View>
      </Row>
      {locating.error && (
        <Banner
          tone="warning"
          title={t(locating.error instanceof LocationDeniedError ? 'denied' : 'failed')}
        />
      )}
      {purposeDialog}
    </>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
