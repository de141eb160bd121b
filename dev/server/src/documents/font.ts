import { createRequire } from 'node:module';

/** A bundled font, so that the specimen documents do not depend on the system's fonts. */
export const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
);
