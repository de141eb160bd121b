import type { EndpointTable } from '../../endpoint';
import {
  countField,
  definePage,
  defineText,
  instantField,
  pageQueryFields,
  stringField,
} from '../../fields';
import { defineObject, type Infer } from '../../schema';

const jobKindField = defineText(100);

export const abandonedJobFields = {
  kind: jobKindField,
  subjectId: stringField,
  failureCount: countField,
  abandonedAt: instantField,
};
const abandonedJobSchema = defineObject(abandonedJobFields);
export type AbandonedJob = Infer<typeof abandonedJobSchema>;

export const abandonedJobEndpoints = {
  listAbandonedJobs: {
    summary: 'List the background jobs that are no longer retried, oldest first',
    method: 'GET',
    path: '/v1/operations/abandoned-jobs',
    access: 'operations',
    query: defineObject(pageQueryFields),
    reply: definePage(abandonedJobSchema),
  },
  retryAbandonedJobs: {
    summary: 'Queue the abandoned jobs of one kind again',
    method: 'POST',
    path: '/v1/operations/abandoned-jobs/retries',
    access: 'operations',
    body: defineObject({ kind: jobKindField }),
    reply: defineObject({ jobCount: countField }),
  },
} as const satisfies EndpointTable;
