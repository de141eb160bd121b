import type { IncomingHttpHeaders } from 'node:http';

import type { Endpoint, EndpointInput, EndpointReply, EndpointTable } from '@coldchain/contract';

import type { Context } from '../context';
import type { JsonText } from '../json-text';
import type { ContextFor } from './authentication';

export interface FileReply {
  contentType: string;
  /** A generator is streamed, at the pace at which the client reads. */
  content: Buffer | string | AsyncGenerator<string>;
  /** Marks the response as a download. */
  fileName?: string;
}

export interface RequestOrigin {
  ip: string;
  /** `ip` as rate limits count it. */
  clientAddress: string;
  headers: IncomingHttpHeaders;
}

type HandlerResult<Target extends Endpoint> =
  EndpointReply<Target, FileReply> | JsonText<EndpointReply<Target, never>>;

type Handlers<Table extends EndpointTable> = {
  [Name in keyof Table]: (
    context: ContextFor<Table[Name]['access']>,
    input: EndpointInput<Table[Name]> & RequestOrigin,
  ) => Promise<HandlerResult<Table[Name]>>;
};

export interface Route {
  name: string;
  endpoint: Endpoint;
  handler: (context: Context, input: RequestOrigin) => Promise<unknown>;
}

/** Pairs each endpoint with its handler. A missing or mistyped handler is a compile error. */
export function defineRoutes<Table extends EndpointTable>(
  endpoints: Table,
  handlers: Handlers<Table>,
): Route[] {
  const handlersByName: Record<string, unknown> = handlers;

  return Object.entries(endpoints).map(([name, endpoint]) => ({
    name,
    endpoint,
    handler: handlersByName[name] as Route['handler'],
  }));
}
