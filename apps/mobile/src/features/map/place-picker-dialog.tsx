import type { PlaceSuggestion } from '@coldchain/contract';
import type { Point } from '@coldchain/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MapFrame } from './map-frame';
import { buildPickerScene } from './scenes';
import { useMapStrings } from './strings';

const MAP_TO_WINDOW_HEIGHT_RATIO = 0.48;

type PlaceLookup = UseMutationResult<{ place: PlaceSuggestion | null }, Error, Point>;

function LookupResult({ lookup }: { lookup: PlaceLookup }): ReactNode {
  const t = useMapStrings();
  const { formatRegion } = useFormat();

  if (lookup.isIdle) return <Text color="neutral">{t('pickHint')}</Text>;
  if (lookup.isPending) return <Text color="neutral">{t('findingAddress')}</Text>;
  if (lookup.isError) return <ErrorBanner error={lookup.error} />;

  const { place } = lookup.data;
  if (!place) return <Text color="warning">{t('noAddress')}</Text>;

  return (
    <Row gap="md">
      <IconTile icon={MapPin} />
      <Column fill>
        <Text bold>{place.text || place.name}</Text>
        <Caption>{formatRegion(place)}</Caption>
      </Column>
    </Row>
  );
}

interface PlacePickerDialogProps {
  center: Point;
  onConfirm: (place: PlaceSuggestion) => void;
  onClose: () => void;
}

export function PlacePickerDialog({
  center,
  onConfirm,
  onClose,
}: PlacePickerDialogProps): ReactNode {
  const t = useMapStrings();
  const api = useApi();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  // A mutation reports only its latest call, so a slow response cannot replace a later tap's.
  const lookup: PlaceLookup = useMutation({
    mutationFn: (point) => api.reverseGeocode({ query: { ...point, datum: 'bd09' } }),
  });
  const place = lookup.data?.place;

  return (
    <Dialog title={t('pickOnMap')} onClose={onClose}>
      <MapFrame
        label={t('pickerMap')}
        height={Math.round(windowHeight * MAP_TO_WINDOW_HEIGHT_RATIO)}
        fallbackText={t('pickerUnavailable')}
        scene={buildPickerScene(center, lookup.variables ?? null, colors)}
        onPress={(point) => lookup.mutate(point)}
      >
        <Column aria-live="polite" style={styles.result}>
          <LookupResult lookup={lookup} />
        </Column>
        <Button label={t('usePlace')} disabled={!place} onPress={() => place && onConfirm(place)} />
      </MapFrame>
    </Dialog>
  );
}

// The minimum height keeps the map from shifting when a result arrives.
const styles = StyleSheet.create({ result: { minHeight: 64, justifyContent: 'center' } });
