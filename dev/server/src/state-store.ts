import pg from 'pg';

/** Holds the state of the stand-ins. */
export interface StateStore {
  get<Value>(key: string): Value | undefined;
  set(key: string, value: unknown): Promise<void>;
  close(): Promise<void>;
}

export function createMemoryStore(entries: [string, unknown][] = []): StateStore {
  const values = new Map(entries);

  return {
    get: <Value>(key: string) => values.get(key) as Value | undefined,
    set: (key, value) => Promise.resolve(void values.set(key, value)),
    close: () => Promise.resolve(),
  };
}

/** Keeps the state beside the product's data, so that both survive a restart or are reset together. */
export async function openDatabaseStore(databaseUrl: string): Promise<StateStore> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  pool.on('error', (error) => console.warn(`State store connection lost: ${error.message}`));

  await pool.query('create table if not exists dev_state (key text primary key, value jsonb)');
  const { rows } = await pool.query<{ key: string; value: unknown }>('table dev_state');
  const memoryStore = createMemoryStore(rows.map(({ key, value }) => [key, value]));

  return {
    ...memoryStore,
    async set(key, value) {
      await memoryStore.set(key, value);
      await pool.query(
        'insert into dev_state values ($1, $2) on conflict (key) do update set value = $2',
        [key, JSON.stringify(value)],
      );
    },
    close: () => pool.end(),
  };
}
