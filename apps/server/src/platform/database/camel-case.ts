/** Identifiers are camelCase in TypeScript and snake_case in PostgreSQL. */
import { CamelCasePlugin, type KyselyPlugin, type UnknownRow } from 'kysely';
import camelCase from 'lodash/camelCase';
import memoize from 'lodash/memoize';
import type pg from 'pg';

const camelCasePlugin = new CamelCasePlugin();
const toPropertyName = memoize(camelCase);

/** Converts queries only. `CamelCasePlugin` would convert the column names again for every row. */
export const snakeCaseQueriesPlugin: KyselyPlugin = {
  transformQuery: (query) => camelCasePlugin.transformQuery(query),
  transformResult: ({ result }) => Promise.resolve(result),
};

export function toCamelCaseRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): UnknownRow[] {
  const propertyNames = fields.map(({ name }) => toPropertyName(name));

  return rows.map((values) => {
    const row: UnknownRow = {};
    propertyNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}
