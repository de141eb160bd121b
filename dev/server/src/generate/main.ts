/** Writes the generated files. With `--check`, fails instead if one differs from its source. */
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { buildOpenApiDocument } from '@coldchain/contract';
import { format, resolveConfig } from 'prettier';

import { generateTableTypes } from './table-types';

const GENERATORS = {
  'apps/server/src/platform/database/generated-tables.ts': generateTableTypes,
  'docs/openapi.json': () => JSON.stringify(buildOpenApiDocument()),
};

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [filepath, generateSource] of Object.entries(GENERATORS)) {
  const source = await format(await generateSource(), {
    ...(await resolveConfig(filepath)),
    filepath,
  });

  if (!values.check) {
    await writeFile(filepath, source);
  } else if (source !== (await readFile(filepath, 'utf8'))) {
    console.error(`${filepath} is out of date. Run npm run generate.`);
    process.exitCode = 1;
  }
}
