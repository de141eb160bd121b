import type { EndpointTable } from '../../endpoint';
import {
  definePage,
  defineText,
  idField,
  instantField,
  pageQueryFields,
  reasonField,
  stringField,
} from '../../fields';
import { allowNull, defineObject, type Infer } from '../../schema';

/** What the audit log calls the key from the server's settings. */
export const SETTINGS_KEY_NAME = 'settings';

export const operationsKeyFields = {
  id: idField,
  name: stringField,
  createdAt: instantField,
  revokedAt: allowNull(instantField),
};
const operationsKeySchema = defineObject(operationsKeyFields);
export type OperationsKey = Infer<typeof operationsKeySchema>;

export const operationsKeyEndpoints = {
  createOperationsKey: {
    summary: 'Issue a named operations key, which is returned only once. Needs the settings key.',
    method: 'POST',
    path: '/v1/operations/keys',
    access: 'operations',
    body: defineObject({
      name: defineText(60).description('Its holder. No two valid keys have the same name.'),
      reason: reasonField,
    }),
    reply: defineObject({ ...operationsKeyFields, key: stringField }),
  },
  listOperationsKeys: {
    summary: 'List the named operations keys, also revoked ones, newest first',
    method: 'GET',
    path: '/v1/operations/keys',
    access: 'operations',
    query: defineObject(pageQueryFields),
    reply: definePage(operationsKeySchema),
  },
  revokeOperationsKey: {
    summary: 'Revoke a named operations key. Needs that key or the settings key.',
    method: 'POST',
    path: '/v1/operations/keys/:keyId/revoke',
    access: 'operations',
    params: defineObject({ keyId: idField }),
    body: defineObject({ reason: reasonField }),
    reply: operationsKeySchema,
  },
} as const satisfies EndpointTable;
