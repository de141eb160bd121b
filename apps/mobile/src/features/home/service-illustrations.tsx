import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

const WHEEL_CENTERS_X = [34, 52, 110];
const AWNING_STRIPES_X = [4, 16, 28, 40, 52];

/** A refrigerated truck, for a `brand` background. */
export function TruckIllustration(): ReactNode {
  const { brand, onBrand, onBrandMuted } = useTheme().colors;

  return (
    <Svg aria-hidden width="46%" height={84} viewBox="0 0 132 76">
      <Path
        d="M1 20h11M5 31h7M1 42h11M8 74h123"
        stroke={onBrandMuted}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.5}
      />
      <Rect x={18} y={6} width={74} height={49} rx={4} fill={onBrand} />
      <Path d="M94 9h6a3 3 0 0 1 3 3v7h-9zM18 57h76v6H18z" fill={onBrandMuted} opacity={0.6} />
      <Path d="M94 23h19a6 6 0 0 1 5 3l9 15v18a4 4 0 0 1-4 4H94z" fill={onBrandMuted} />
      <Path d="M101 28h12l8 13h-20z" fill={brand} />
      {[0, 60, 120].map((angle) => (
        <Path
          key={angle}
          d="M55 15v31M51 18l4 4 4-4M51 43l4-4 4 4"
          transform={`rotate(${angle} 55 30.5)`}
          fill="none"
          stroke={brand}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      {WHEEL_CENTERS_X.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={64} r={9.5} fill={brand} />
          <Circle cx={x} cy={64} r={5.5} fill="none" stroke={onBrand} strokeWidth={4} />
        </G>
      ))}
    </Svg>
  );
}

/** Cartons on a pallet, with a clock. */
export function CartonsIllustration(): ReactNode {
  const { primary, surface } = useTheme().colors;

  return (
    <Svg aria-hidden width={68} height={48} viewBox="0 0 68 48">
      <Rect x={1} y={22} width={22} height={17} rx={2} fill={primary} />
      <Rect x={25} y={22} width={22} height={17} rx={2} fill={primary} opacity={0.3} />
      <Rect x={11} y={3} width={22} height={17} rx={2} fill={primary} opacity={0.55} />
      <Path d="M12 22v6M36 22v6M22 3v6" stroke={surface} strokeWidth={4} />
      <Path d="M0 41h48v6h-6v-3H27v3h-6v-3H6v3H0z" fill={primary} opacity={0.55} />
      <G fill="none" stroke={primary} strokeWidth={2} strokeLinecap="round">
        <Circle cx={54} cy={11} r={8.5} />
        <Path d="M54 6.5V11l3 2" />
      </G>
    </Svg>
  );
}

/** A market stall with produce. */
export function MarketIllustration(): ReactNode {
  const { primary } = useTheme().colors;

  return (
    <Svg aria-hidden width={68} height={48} viewBox="4 0 68 48">
      <G fill={primary}>
        {AWNING_STRIPES_X.map((x, index) => (
          <Path key={x} d={`M${x} 3h12v9a6 6 0 0 1-12 0z`} opacity={index % 2 === 0 ? 1 : 0.3} />
        ))}
        <Path d="M9 20h2v14H9zM57 20h2v14h-2z" opacity={0.55} />
        <Circle cx={20} cy={30} r={4} />
        <Circle cx={29} cy={30} r={4} opacity={0.55} />
        <Rect x={37} y={25} width={15} height={9} rx={2} />
        <Rect x={6} y={35} width={56} height={12} rx={2} opacity={0.3} />
      </G>
    </Svg>
  );
}
