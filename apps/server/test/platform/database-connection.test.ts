import difference from 'lodash/difference';
import map from 'lodash/map';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { sharedStackTest as test } from '../support/fixtures';

const PGBOUNCER_STARTUP_PARAMETERS = [
  'application_name',
  'client_encoding',
  'DateStyle',
  'standard_conforming_strings',
  'TimeZone',
];

test('a connection sends only the startup parameters that PgBouncer accepts', async ({ stack }) => {
  const rows = await queryRows(stack, "select name from pg_settings where source = 'client'");

  expect(difference(map(rows, 'name'), PGBOUNCER_STARTUP_PARAMETERS)).toEqual([]);
});

test.for([
  ['statement_timeout', '12s'],
  ['idle_in_transaction_session_timeout', '30s'],
  ['jit', 'off'],
])('a connection sets %s to %s', async ([name, value], { stack }) => {
  expect(await queryRows(stack, 'select current_setting($1) as value', [name])).toEqual([
    { value },
  ]);
});

test('column names become camelCase, and the keys of a JSON value stay', async ({ stack }) => {
  const rows = await queryRows(stack, `select '[{"rear_door": {"a_b": 1}}]'::jsonb as by_sensor`);

  expect(rows).toEqual([{ bySensor: [{ rear_door: { a_b: 1 } }] }]);
});
