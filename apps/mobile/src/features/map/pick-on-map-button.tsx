import type { PlaceSuggestion } from '@coldchain/contract';
import type { Point } from '@coldchain/domain';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../ui/button';
import { MapViewContext } from './map-view';
import { PlacePickerDialog } from './place-picker-dialog';
import { useMapStrings } from './strings';

interface PickOnMapButtonProps {
  center: Point;
  onPick: (place: PlaceSuggestion) => void;
}

/** Renders nothing if the app has no map. */
export function PickOnMapButton({ center, onPick }: PickOnMapButtonProps): ReactNode {
  const t = useMapStrings();
  const { MapView } = use(MapViewContext);
  const [isOpen, setIsOpen] = useState(false);
  if (!MapView) return null;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmPlace(place: PlaceSuggestion): void {
    setIsOpen(false);
    onPick(place);
  }

  return (
    <>
      <Button variant="tinted" icon={MapPinned} label={t('pickOnMap')} onPress={openPicker} />
      {isOpen && (
        <PlacePickerDialog
          center={center}
          onConfirm={confirmPlace}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
