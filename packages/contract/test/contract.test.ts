import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect, test } from 'vitest';

import { buildOpenApiDocument, buildPath, ENDPOINTS, platformConfigSchema } from '../src';

test('the bundled config is valid', () => {
  expect(platformConfigSchema.validate(DEFAULT_CONFIG).error).toBeUndefined();
});

test('the OpenAPI document has one operation per endpoint', () => {
  const operations = Object.values(buildOpenApiDocument().paths).flatMap(Object.values);

  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(ENDPOINTS).sort(),
  );
});

test('buildPath encodes query values', () => {
  expect(buildPath(ENDPOINTS.searchPlaces, { query: { text: 'a&b=c' } })).toBe(
    '/v1/places?text=a%26b%3Dc',
  );
});
