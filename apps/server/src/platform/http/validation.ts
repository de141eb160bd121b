import { ApiError, isOptionalSchema, type Endpoint, type Schema } from '@coldchain/contract';
import type { FastifyRequest } from 'fastify';

import { getClientAddress } from './client-address';
import type { RequestOrigin } from './routes';

type RequestPart = 'params' | 'query' | 'body';
type BodyParser = (request: FastifyRequest) => { body?: unknown; contentType?: string };

function validatePart(request: FastifyRequest, part: RequestPart, schema?: Schema): unknown {
  if (!schema) return undefined;

  const result = schema.validate(request[part]);
  if (!result.error) return result.value;

  const details = part === 'params' ? { isPathInvalid: true } : {};
  throw new ApiError('invalid_request', `Invalid ${part}: ${result.error.message}`, details);
}

function createBinaryBodyParser(contentTypes: readonly string[]): BodyParser {
  const acceptsAnyType = contentTypes.includes('*/*');

  return ({ body, mediaType = 'application/octet-stream' }) => {
    if ((acceptsAnyType || contentTypes.includes(mediaType)) && Buffer.isBuffer(body)) {
      return { body, contentType: mediaType };
    }
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type must be ${contentTypes.join(' or ')}`,
    );
  };
}

function createJsonBodyParser(schema?: Schema): BodyParser {
  return (request) => {
    if (schema && Buffer.isBuffer(request.body)) {
      // Many HTTP clients label a POST without a body as a form.
      if (request.body.length === 0 && isOptionalSchema(schema)) return {};
      throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
    }
    return { body: validatePart(request, 'body', schema) };
  };
}

/** Returns a function that validates and normalizes a request, or throws an `ApiError`. */
export function createInputParser(endpoint: Endpoint): (request: FastifyRequest) => RequestOrigin {
  const parseBody = endpoint.consumes
    ? createBinaryBodyParser(endpoint.consumes)
    : createJsonBodyParser(endpoint.envelope ?? endpoint.body);

  return (request) => {
    const params = validatePart(request, 'params', endpoint.params);
    const query = validatePart(request, 'query', endpoint.query);
    const { body, contentType } = parseBody(request);
    const { ip, headers } = request;
    const clientAddress = getClientAddress({ ip });
    return { params, query, body, contentType, ip, clientAddress, headers };
  };
}
