import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** A bundled font, so that the specimen documents do not depend on the system's fonts. */
export const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');
