import fc from 'fast-check';

const RANDOM_VALUES_PER_FIELD = 2;

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], { toString: 1 }];

const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308, 5e-324, 'NaN'];

const EDGE_STRINGS = [
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  'a\r\nb',
  '\u202e😀１',
  `%_'"{,}($1\\`,
  '__proto__',
  'constructor',
  '00000000-0000-0000-0000-000000000000',
];

const EDGE_TIMES = [
  '2027-02-30T00:00:00Z',
  '2027-01-08T02:00:00+99:99',
  '1000-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999999-23:59',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01',
  '9999-12',
];

function listEdgeValues(schema, validValue) {
  const [type] = [schema.type].flat();

  if (schema.enum) return schema.enum;
  if (type === 'number' || type === 'integer') {
    return [...EDGE_NUMBERS, ...[schema.minimum, schema.maximum].filter(Number.isFinite)];
  }
  if (type === 'array') return [[validValue[0], validValue[0]]];
  if (type === 'boolean' || type === 'object') return [false, {}];

  const longestText = '冷'.repeat(schema.maxLength ?? 3000);
  return [...EDGE_STRINGS, longestText, ...(/^\d{4}-\d\d/.test(validValue) ? EDGE_TIMES : [])];
}

/** Every field of `value` at any depth. Of an array, only the first item is listed. */
export function listFields(schema, value, parentPath = []) {
  const childSchemas = schema.properties ?? (schema.items ? [schema.items] : []);

  return Object.entries(childSchemas).flatMap(([key, childSchema]) => {
    const field = { path: [...parentPath, key], schema: childSchema, value: value?.[key] };
    return [field, ...listFields(childSchema, field.value, field.path)];
  });
}

/** Each mutation replaces one field, so that the rest of the request stays valid. */
export function listMutations(inputSchema, validInput) {
  const fields = listFields(inputSchema, validInput).filter(({ path }) => path.length > 1);
  const randomValues = fc.sample(
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.double()),
    fields.length * RANDOM_VALUES_PER_FIELD,
  );

  return fields.flatMap(({ path, schema, value: validValue }) =>
    [
      ...listEdgeValues(schema, validValue),
      ...WRONG_TYPES,
      ...randomValues.splice(0, RANDOM_VALUES_PER_FIELD),
      validValue,
    ].map((value) => ({ path, value })),
  );
}

const NESTING_DEPTH = 5000;

export const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '1e999',
  '{"__proto__":{"a":1}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  'providerRef=%00&%=%',
  '%PDF-',
  Buffer.from('ffd8ffe000104a464946', 'hex'),
  Buffer.from('89504e470d0a1a0a0000', 'hex'),
];
