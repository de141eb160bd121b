import type { PlaceSuggestion } from '@coldchain/contract';
import type { Point } from '@coldchain/domain';
import type { FunctionComponent } from 'react';

interface PickOnMapButtonProps {
  center: Point;
  onPick: (place: PlaceSuggestion) => void;
}

export const PickOnMapButton: FunctionComponent<PickOnMapButtonProps> = () => null;
