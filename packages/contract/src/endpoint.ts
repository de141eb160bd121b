import type { Permission } from '@coldchain/domain';

import type { Infer, Schema } from './schema';

/** The credential that an endpoint requires. `guest` endpoints require none. */
export type Access = 'guest' | 'shipper' | 'carrier' | 'operations' | 'tracking';

interface EndpointFields {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** For a `guest` endpoint: a valid shipper token identifies the caller, and any other is ignored. */
  acceptsShipperToken?: boolean;
  params?: Schema<object>;
  query?: Schema<object>;
  body?: Schema;
  /** Validated in place of `body`, by a handler that accepts or rejects each row of a batch alone. */
  envelope?: Schema;
  /** Omitted when the response is a file (see `produces`) or has no content. */
  reply?: Schema;
  /** Content types of a binary request body, in place of `body`. */
  consumes?: readonly string[];
  /** Content types of a file response, in place of `reply`. */
  produces?: readonly string[];
  /** Defaults to `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Per client address, across all server processes. */
  maxRequestsPerMinute?: number;
}

export type Endpoint = EndpointFields &
  ({ access: 'shipper'; permission: Permission } | { access: Exclude<Access, 'shipper'> });

export type EndpointTable = Record<string, Endpoint>;

export const DEFAULT_MAX_BODY_BYTES = 32 * 1024;

type InputField<Part extends string, Value> = undefined extends Value
  ? Partial<Record<Part, Value>>
  : Record<Part, Value>;

type InputPart<Target, Part extends string> =
  Target extends Record<Part, infer Source> ? InputField<Part, Infer<Source>> : unknown;

export type EndpointInput<Target extends Endpoint> = InputPart<Target, 'params'> &
  InputPart<Target, 'query'> &
  (Target extends { consumes: unknown }
    ? { body: Uint8Array<ArrayBuffer>; contentType: string }
    : InputPart<Target, 'body'>);

/** `FileReply` is the type that represents a file response on the calling side. */
export type EndpointReply<Target extends Endpoint, FileReply> = Target extends {
  reply: infer Source;
}
  ? Infer<Source>
  : Target extends { produces: unknown }
    ? FileReply
    : void;
