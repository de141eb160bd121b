import { createMetroConfig } from '../../production/phone/create-metro-config.mjs';

export default createMetroConfig(import.meta.dirname);
