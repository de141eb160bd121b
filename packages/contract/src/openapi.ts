import { listPermittedRoles } from '@coldchain/domain';
import set from 'lodash/set';

import { ACCOUNT_HEADER } from './client';
import type { Access, Endpoint } from './endpoint';
import { ENDPOINTS } from './endpoints';
import { errorSchema } from './errors';
import { defineObject, isOptionalSchema, toJsonSchema, type Schema } from './schema';

const CREDENTIALS: Record<Exclude<Access, 'guest'>, string> = {
  shipper: `The JWT returned by \`signIn\`. The header \`${ACCOUNT_HEADER}\` selects another of the user's accounts.`,
  carrier: 'A key returned by `createCarrierKey`',
  operations:
    "The operations key from the server's settings, or one returned by `createOperationsKey`",
  tracking: 'The token of a tracking link',
};

function describeParameters(location: 'path' | 'query', schema?: Schema): object[] {
  if (!schema) return [];

  const { properties, required = [] } = toJsonSchema(schema) as {
    properties: Record<string, object>;
    required?: string[];
  };
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeContent(schema?: Schema, contentTypes?: readonly string[]): object | undefined {
  if (schema) return { 'application/json': { schema: toJsonSchema(schema) } };
  return contentTypes && Object.fromEntries(contentTypes.map((contentType) => [contentType, {}]));
}

/** An empty requirement makes the others optional. */
function listSecurityRequirements({ access, acceptsShipperToken }: Endpoint): object[] {
  if (access !== 'guest') return [{ [access]: [] }];
  return acceptsShipperToken ? [{}, { shipper: [] }] : [];
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  const requestContent = describeContent(endpoint.body, endpoint.consumes);
  const isBodyOptional = endpoint.body !== undefined && isOptionalSchema(endpoint.body);
  const responseContent = describeContent(endpoint.reply, endpoint.produces);

  return {
    operationId,
    summary: endpoint.summary,
    tags: [endpoint.access],
    ...(endpoint.access === 'shipper' && { 'x-roles': listPermittedRoles(endpoint.permission) }),
    security: listSecurityRequirements(endpoint),
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
    ],
    requestBody: requestContent && { required: !isBodyOptional, content: requestContent },
    responses: {
      [responseContent ? 200 : 204]: { description: 'Success', content: responseContent },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    set(paths, [path, endpoint.method.toLowerCase()], describeOperation(name, endpoint));
  }

  const errorBodySchema = defineObject({ error: errorSchema });

  return {
    openapi: '3.1.0',
    info: { title: 'Cold Chain Freight API', version: '1' },
    paths,
    components: {
      responses: { Error: { description: 'Error', content: describeContent(errorBodySchema) } },
      securitySchemes: Object.fromEntries(
        Object.entries(CREDENTIALS).map(([access, description]) => [
          access,
          { type: 'http', scheme: 'bearer', description },
        ]),
      ),
    },
  };
}
