import type { Kysely, Selectable } from 'kysely';

import type { DB } from './generated-tables';

export type Tables = DB;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type Database = Kysely<Tables>;
