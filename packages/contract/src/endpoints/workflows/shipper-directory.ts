import type { EndpointTable } from '../../endpoint';
import {
  definePage,
  idField,
  instantField,
  phoneField,
  reasonField,
  stringField,
} from '../../fields';
import { allowMissing, allowNull, defineObject, type Infer } from '../../schema';
import { companyNameField } from '../identity/accounts';
import { accountParamsSchema } from '../identity/members';
import { directoryQueryFields, suspensionField } from '../identity/suspension';

export const accountSummarySchema = defineObject({
  id: idField,
  phone: allowNull(stringField).description('Null if the account is deleted'),
  companyName: companyNameField,
  suspension: suspensionField,
  createdAt: instantField,
});
export type AccountSummary = Infer<typeof accountSummarySchema>;

const accountQuerySchema = defineObject({
  phone: allowMissing(phoneField),
  ...directoryQueryFields,
});
export type AccountQuery = Infer<typeof accountQuerySchema>;

export const shipperDirectoryEndpoints = {
  listShippers: {
    summary: "List or search the shippers' accounts that are not deleted, newest first",
    method: 'GET',
    path: '/v1/operations/shippers',
    access: 'operations',
    query: accountQuerySchema,
    reply: definePage(accountSummarySchema),
  },
  suspendShipper: {
    summary: 'Stop a shipper from booking. She sees the reason, and her open orders continue.',
    method: 'POST',
    path: '/v1/operations/shippers/:accountId/suspend',
    access: 'operations',
    params: accountParamsSchema,
    body: defineObject({ reason: reasonField }),
    reply: accountSummarySchema,
  },
  reinstateShipper: {
    summary: "End a shipper's suspension",
    method: 'POST',
    path: '/v1/operations/shippers/:accountId/reinstate',
    access: 'operations',
    params: accountParamsSchema,
    body: defineObject({ reason: reasonField }),
    reply: accountSummarySchema,
  },
} as const satisfies EndpointTable;
