import type { Instant } from '@coldchain/domain';
import type { Generated, Kysely } from 'kysely';

/** Each feature adds its tables to this interface by module augmentation. */
export interface Tables {
  jobs: {
    id: Generated<number>;
    kind: string;
    subjectId: string;
    tenantId: string | null;
    runAt: Instant;
    failureCount: Generated<number>;
    firstFailedAt: Instant | null;
    /** A leased job is in progress, and `runAt` is the end of its lease. */
    isLeased: Generated<boolean>;
  };
  abandonedJobs: {
    seq: Generated<number>;
    kind: string;
    subjectId: string;
    failureCount: number;
    abandonedAt: Instant;
  };
}

export type Database = Kysely<Tables>;
