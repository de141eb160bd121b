/**
 * The keys of the hashes that must outlast a change of `settings.secret`. Each is stored as a JWE that
 * either `settings.secret` or `settings.operationsKey` decrypts, so one of the two can change at each
 * start, and a database dump alone yields no key.
 */
import { hkdfSync } from 'node:crypto';

import { generalDecrypt, GeneralEncrypt, type GeneralJWE } from 'jose';

import type { Context, Settings } from './context';
import { generateToken } from './credentials';
import { lockUntilCommit } from './database/locks';
import type { Row } from './database/tables';

const ENCRYPTION_KEY_BYTES = 32;

type StartupContext = Pick<Context, 'db' | 'settings' | 'log'>;

function deriveEncryptionKeys({ secret, operationsKey }: Settings): Uint8Array[] {
  return [secret, operationsKey].map(
    (setting) => new Uint8Array(hkdfSync('sha256', setting, '', 'hash keys', ENCRYPTION_KEY_BYTES)),
  );
}

function encryptHashKey(settings: Settings, hashKey: string): Promise<GeneralJWE> {
  const encryption = new GeneralEncrypt(Buffer.from(hashKey)).setProtectedHeader({
    enc: 'A256GCM',
  });
  for (const encryptionKey of deriveEncryptionKeys(settings)) {
    encryption.addRecipient(encryptionKey).setUnprotectedHeader({ alg: 'A256KW' });
  }
  return encryption.encrypt();
}

function decryptHashKey(jwe: GeneralJWE, encryptionKey: Uint8Array): Promise<string | undefined> {
  return generalDecrypt(jwe, encryptionKey).then(
    ({ plaintext }) => Buffer.from(plaintext).toString(),
    () => undefined,
  );
}

/** Encrypts the key again if a setting has changed. Resolves with undefined if both have. */
async function readHashKey(
  { db, settings }: StartupContext,
  { seq, jwe }: Row<'hashKeys'>,
): Promise<string | undefined> {
  const results = jwe
    ? await Promise.all(deriveEncryptionKeys(settings).map((key) => decryptHashKey(jwe, key)))
    : [settings.secret];
  const hashKey = results.find((result) => result !== undefined);
  const isJweOutdated = jwe === null || results.includes(undefined);

  if (hashKey !== undefined && isJweOutdated) {
    await db
      .updateTable('hashKeys')
      .set({ jwe: await encryptHashKey(settings, hashKey) })
      .where('seq', '=', seq)
      .execute();
  }
  return hashKey;
}

async function createHashKey({ db, settings }: StartupContext): Promise<string> {
  const hashKey = generateToken();
  await db
    .insertInto('hashKeys')
    .values({ jwe: await encryptHashKey(settings, hashKey) })
    .execute();
  return hashKey;
}

/** Writes only if a setting has changed or no key exists. A key that cannot be decrypted stays stored. */
export function loadHashKeys(context: StartupContext): Promise<Context['hashKeys']> {
  return context.db.transaction().execute(async (db) => {
    const transaction = { ...context, db };
    await lockUntilCommit(db, 'hash keys');

    const storedKeys: string[] = [];
    let newestRandomKey: string | undefined;
    for (const row of await db.selectFrom('hashKeys').selectAll().orderBy('seq').execute()) {
      const hashKey = await readHashKey(transaction, row);
      if (hashKey === undefined) {
        context.log.error(
          { seq: row.seq },
          'Hash key not decrypted; start once with the previous SESSION_SECRET or OPERATIONS_KEY',
        );
        continue;
      }
      storedKeys.push(hashKey);
      if (row.jwe) newestRandomKey = hashKey;
    }
    if (newestRandomKey) return { current: newestRandomKey, all: storedKeys };

    const current = await createHashKey(transaction);
    return { current, all: [...storedKeys, current] };
  });
}
