import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { TEMP_BANDS, type TempBand } from '@coldchain/domain';

import { runCommand, UsageError } from '../command';
import { createScratchStack } from '../scratch-stack';
import { parseLog, type LogReading } from './parse-log';
import { replayLog } from './replay-log';

const USAGE = `Usage: npm run -s replay -- FILE.csv --band ${TEMP_BANDS.join('|')}`;

async function readArguments(): Promise<{ log: LogReading[]; band: TempBand }> {
  const { values, positionals } = parseArgs({
    options: { band: { type: 'string' } },
    allowPositionals: true,
  });
  const band = TEMP_BANDS.find((name) => name === values.band?.toLowerCase());
  const [path] = positionals;
  if (!path || !band || positionals.length > 1) throw new UsageError(USAGE);

  // npm runs scripts in the project root, and reports the caller's directory in INIT_CWD.
  return { log: parseLog(await readFile(resolve(process.env.INIT_CWD ?? '.', path))), band };
}

await runCommand(async () => {
  const { log, band } = await readArguments().catch((cause: Error) => {
    throw new UsageError(cause.message, { cause });
  });

  const startTimeMs = Date.now();
  const stack = await createScratchStack({ getBaseTimeMs: () => startTimeMs });
  try {
    await stack.listen();
    const summaries = await replayLog(stack, log, band);
    const excursions = summaries.map(({ sensorId, seconds }) => ({ sensorId, seconds }));
    console.log(JSON.stringify({ excursions }));
  } finally {
    await stack.close();
  }
});
