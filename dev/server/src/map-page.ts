import mapPage from '@coldchain/mobile/map-page.json';

import type { Stack } from './stack';

/** Serves the page that a release build adds to the web app's files. */
export function registerMapPage({ server }: Stack): void {
  server.http.get(mapPage.path, (_request, reply) => reply.type('text/html').send(mapPage.html));
}
