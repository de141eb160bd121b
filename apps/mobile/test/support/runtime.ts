/** Makes the globals closer to a phone's, so that code that needs a browser or Node fails here too. */
import WebSocket from 'ws';

import { shiftDeviceClock } from '../../../server/test/support/start-time';

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of INTL_APIS_MISSING_IN_HERMES) delete Intl[name];
delete Array.prototype.toSorted;
delete globalThis.crypto;

// `test-server.ts` imports joi, which cannot load before `self` is set.
shiftDeviceClock(JSON.parse(process.env.TEST_SERVER).clockOffsetMs);

globalThis.self = globalThis;
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    // `ws` throws an error event that has no listener. React Native's WebSocket ignores it.
    this.on('error', () => {});
  }
};
