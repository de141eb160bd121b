/** Renders every PNG icon from `assets/icon.svg`. */
import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const ASSETS_URL = new URL('../assets/', import.meta.url);

interface IconVariant {
  /** Relative to the assets directory. */
  path: string;
  size: number;
  /** The side of the square that is rendered, in the SVG's units. The glyph is 63 units tall. */
  viewBoxSize: number;
  isOpaque?: boolean;
}

const VARIANTS: IconVariant[] = [
  { path: 'icon.png', size: 1024, viewBoxSize: 100, isOpaque: true },
  { path: 'favicon.png', size: 48, viewBoxSize: 84, isOpaque: true },
  // A launcher shows only the central two thirds of an adaptive icon.
  { path: 'adaptive-icon.png', size: 1024, viewBoxSize: 150 },
  { path: 'splash-icon.png', size: 512, viewBoxSize: 66 },
  // The config plugin of react-native-notify-kit reads only files inside the Expo project.
  { path: '../../../production/phone/notification-icon.png', size: 96, viewBoxSize: 70 },
  { path: '../../../dev/phone/notification-icon.png', size: 96, viewBoxSize: 70 },
];

function renderIcon(
  sourceSvg: string,
  { size, viewBoxSize, isOpaque }: IconVariant,
): Promise<Buffer> {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  const croppedSvg = sourceSvg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
  const glyphSvg = croppedSvg.replace(/<rect [^>]*>/, '');

  // The App Store rejects an icon that has an alpha channel.
  const image = isOpaque
    ? sharp(Buffer.from(croppedSvg)).removeAlpha()
    : sharp(Buffer.from(glyphSvg));
  return image.resize(size).png().toBuffer();
}

const sourceSvg = await readFile(new URL('icon.svg', ASSETS_URL), 'utf8');
for (const variant of VARIANTS)
  await writeFile(new URL(variant.path, ASSETS_URL), await renderIcon(sourceSvg, variant));
