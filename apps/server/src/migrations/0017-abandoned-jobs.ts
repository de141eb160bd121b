export const ABANDONED_JOBS = /* sql */ `
  alter table jobs add column first_failed_at timestamptz;

  create table abandoned_jobs (
    seq bigint generated always as identity,
    kind text not null,
    subject_id text not null,
    failure_count integer not null,
    abandoned_at timestamptz not null,
    primary key (kind, subject_id)
  );
`;
