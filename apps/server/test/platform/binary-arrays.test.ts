import fc from 'fast-check';
import identity from 'lodash/identity';
import { expect } from 'vitest';

import {
  encodeBigints,
  encodeBooleans,
  encodeDoubles,
  encodeUuids,
  toUuidBytes,
} from '../../src/platform/database/binary-arrays';
import { queryRows } from '../support/database';
import { sharedStackTest as test } from '../support/fixtures';

test.for([
  ['boolean', fc.boolean(), (values) => encodeBooleans(values, identity)],
  ['bigint', fc.maxSafeInteger(), (values) => encodeBigints(values, identity)],
  ['float8', fc.double(), (values) => encodeDoubles(values, identity)],
  ['uuid', fc.uuid(), (values) => encodeUuids(values, toUuidBytes)],
])('PostgreSQL reads back any encoded %s array', ([type, anyValue, encodeValues], { stack }) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyValue), async (values) => {
      const statement = `select unnest($1::${type}[]) as value`;

      const rows = await queryRows(stack, statement, [encodeValues(values)]);

      expect(rows.map(({ value }) => value)).toEqual(values);
    }),
  ),
);
