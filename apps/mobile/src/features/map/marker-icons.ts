import type { Theme } from '../../ui/theme';
import type { MarkerIcon } from './map-view';

/** `brand` is dark and `onBrand` is white in both themes, so the icons suit any map background. */
export type MarkerColors = Pick<Theme['colors'], 'brand' | 'onBrand'>;

/** `shapes` has its origin at the center of the icon. */
function createIcon(size: number, shapes: string): MarkerIcon {
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  const attributes = `width="${size}" height="${size}" viewBox="${viewBox}"`;
  return { size, svg: `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${shapes}</svg>` };
}

export function createPickupIcon({ brand, onBrand }: MarkerColors): MarkerIcon {
  return createIcon(20, `<circle r="7" fill="${brand}" stroke="${onBrand}" stroke-width="3"/>`);
}

export function createStopIcon({ brand, onBrand }: MarkerColors, stopNumber: number): MarkerIcon {
  return createIcon(
    24,
    `<circle r="10" fill="${onBrand}" stroke="${brand}" stroke-width="2"/>
     <text y="4.5" fill="${brand}" font-family="sans-serif" font-size="13" font-weight="bold"
       text-anchor="middle">${stopNumber}</text>`,
  );
}

export function createVehicleIcon({ brand, onBrand }: MarkerColors): MarkerIcon {
  return createIcon(
    48,
    `<circle r="23" fill="${brand}" opacity="0.2"/>
     <circle r="16" fill="${brand}" stroke="${onBrand}" stroke-width="2"/>
     <path d="M-10 -7H2V4H-10ZM3.5 -4H7L10 0V4H3.5Z" fill="${onBrand}"/>
     <circle cx="-5" cy="5" r="2.8" fill="${onBrand}" stroke="${brand}" stroke-width="1.4"/>
     <circle cx="6" cy="5" r="2.8" fill="${onBrand}" stroke="${brand}" stroke-width="1.4"/>`,
  );
}

export function createPinIcon({ brand, onBrand }: MarkerColors): MarkerIcon {
  return createIcon(
    72,
    `<path d="M0 0C-5 -8 -12 -14 -12 -22A12 12 0 0 1 12 -22C12 -14 5 -8 0 0Z" fill="${brand}"
       stroke="${onBrand}" stroke-width="2"/>
     <circle cy="-22" r="4.5" fill="${onBrand}"/>`,
  );
}
