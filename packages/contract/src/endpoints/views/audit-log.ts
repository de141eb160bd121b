import type { Instant } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  definePage,
  idField,
  instantField,
  numberField,
  pageQueryFields,
  stringField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { SETTINGS_KEY_NAME } from '../identity/operations-keys';

const actorKindField = defineEnum(['operations', 'member', 'carrier', 'system']);

const auditEntrySchema = defineObject({
  seq: numberField,
  at: instantField,
  actorKind: actorKindField,
  actorId: allowNull(idField).description('The id of the named key, the user or the carrier'),
  actorName: allowNull(stringField).description('The name of the key or the carrier'),
  action: allowNull(stringField).description('The `operationId` that operations called'),
  reason: allowNull(stringField),
  accountId: allowNull(idField),
  orderId: allowNull(idField),
  orderNumber: allowNull(stringField),
  tableName: stringField,
  rowKey: stringField,
  operation: defineEnum(['insert', 'update', 'delete']),
  updatedColumns: allowNull(defineList(stringField)),
});
export type AuditEntry = Infer<typeof auditEntrySchema>;

const auditQuerySchema = defineObject({
  orderId: allowMissing(idField),
  accountId: allowMissing(idField),
  actorKind: allowMissing(actorKindField),
  keyId: allowMissing(
    idField.allow(SETTINGS_KEY_NAME).description(`A named key's id, or \`${SETTINGS_KEY_NAME}\``),
  ),
  from: allowMissing(instantField),
  to: allowMissing(instantField),
  ...pageQueryFields,
}).custom((query: { from?: Instant; to?: Instant }, helpers) =>
  query.from && query.to && query.from > query.to
    ? helpers.message({ custom: 'from must not be after to' })
    : query,
);
export type AuditQuery = Infer<typeof auditQuerySchema>;

export const auditLogEndpoints = {
  listAuditEntries: {
    summary: 'List the audit log, newest first, with one entry for each row that changed',
    method: 'GET',
    path: '/v1/operations/audit-entries',
    access: 'operations',
    query: auditQuerySchema,
    reply: definePage(auditEntrySchema),
  },
} as const satisfies EndpointTable;
