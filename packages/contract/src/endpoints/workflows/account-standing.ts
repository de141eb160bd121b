import type { EndpointTable } from '../../endpoint';
import {
  countField,
  definePage,
  idField,
  pageQueryFields,
  reasonField,
  stringField,
  totalFenField,
} from '../../fields';
import { allowMissing, allowNull, defineObject, type Infer } from '../../schema';
import { accountTermsFields, accountTermsSchema } from '../booking/config';
import { accountParamsSchema } from '../identity/members';

const exceptionsSchema = defineObject({
  reminderDays: allowMissing(accountTermsFields.reminderDays),
  pauseAfterDays: allowMissing(accountTermsFields.pauseAfterDays),
  maxDeclaredValueFen: allowMissing(accountTermsFields.maxDeclaredValueFen),
}).description("A missing term follows the config's `accountTerms`");

const accountExceptionsSchema = defineObject({ accountId: idField, exceptions: exceptionsSchema });
export type AccountExceptions = Infer<typeof accountExceptionsSchema>;

const accountStandingSchema = defineObject({
  terms: accountTermsSchema.description("The config's terms with the account's exceptions"),
  bookingPause: allowNull(
    defineObject({
      orderCount: countField,
      amountFen: totalFenField,
      oldestOrder: defineObject({ id: idField, number: stringField }),
    }),
  ).description('What the account must pay before it can book. Null if booking is not paused.'),
});
export type AccountStanding = Infer<typeof accountStandingSchema>;

const getAccountStanding = {
  summary: "Get an account's terms, and whether overdue orders have paused its booking",
  method: 'GET',
  path: '/v1/standing',
  access: 'shipper',
  permission: 'view',
  reply: accountStandingSchema,
} as const;

export const accountStandingEndpoints = {
  getAccountStanding,
  getAccountStandingForOperations: {
    ...getAccountStanding,
    path: '/v1/operations/shippers/:accountId/standing',
    access: 'operations',
    params: accountParamsSchema,
  },
  setTermExceptions: {
    summary: "Replace an account's exceptions to the config's terms",
    method: 'PUT',
    path: '/v1/operations/shippers/:accountId/term-exceptions',
    access: 'operations',
    params: accountParamsSchema,
    body: defineObject({ exceptions: exceptionsSchema, reason: reasonField }),
    reply: accountStandingSchema,
  },
  listTermExceptions: {
    summary: 'List the accounts that have exceptions, oldest first',
    method: 'GET',
    path: '/v1/operations/term-exceptions',
    access: 'operations',
    query: defineObject({ accountId: allowMissing(idField), ...pageQueryFields }),
    reply: definePage(accountExceptionsSchema),
  },
} as const satisfies EndpointTable;
