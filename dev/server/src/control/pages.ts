import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import type { FastifyInstance } from 'fastify';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

/** Turns off the API's open CORS policy, so that other sites cannot read SMS codes. */
export const SAME_ORIGIN_ONLY = { config: { cors: false as const } };

export function registerPage(http: FastifyInstance, url: string, fileName: string): void {
  http.get(url, async (_request, reply) => {
    const content = await readFile(new URL(`public/${fileName}`, import.meta.url));
    return reply.type(`${CONTENT_TYPES[extname(fileName)]}; charset=utf-8`).send(content);
  });
}
