/** Imports cannot show who writes a table, so these tests read the statements in the source. */
import { readdirSync, readFileSync } from 'node:fs';

import camelCase from 'lodash/camelCase';
import findKey from 'lodash/findKey';
import { expect } from 'vitest';

import { queryRows } from './support/database';
import { sharedStackTest as test } from './support/fixtures';

const TABLES_BY_OWNER = {
  platform: ['abandonedJobs', 'auditEntries', 'dailyCounts', 'hashKeys', 'jobs', 'rateLimits'],

  identity: [
    'accounts',
    'formerMembers',
    'invitations',
    'members',
    'operationsKeys',
    'sessions',
    'smsCodes',
    'users',
  ],

  notifications: ['alertSettings', 'messageCounters', 'messages', 'secondContacts'],

  booking: [
    'addresses',
    'configVersions',
    'couponGrants',
    'coupons',
    'importSettings',
    'orderChanges',
    'orderRates',
    'orders',
    'quotedDistances',
    'termExceptions',
  ],

  dispatch: [
    'assignments',
    'carrierEvents',
    'carrierKeys',
    'carriers',
    'handlingEvents',
    'offers',
    'receipts',
    'vacancies',
    'vehicles',
    'vehicleSearches',
  ],

  monitoring: [
    'alertCalls',
    'alertDeliveries',
    'alertedExcursions',
    'alertEscalations',
    'alertNotifications',
    'alerts',
    'alertSms',
    'detectionBacklog',
    'detectionQueue',
    'onboardPeriods',
    'pastEnrollments',
    'pendingLocations',
    'positions',
    'readings',
    'reports',
    'runs',
    'sensorChecks',
    'sensors',
    'telemetryBlocks',
    'telemetrySubscriptions',
    'terminals',
    'trackingLinks',
  ],

  billing: [
    'allocations',
    'charges',
    'claimEvents',
    'claimEvidence',
    'claimPhotos',
    'claims',
    'invoiceEmails',
    'invoiceFiles',
    'invoices',
    'invoiceTitles',
    'paymentItems',
    'paymentReminders',
    'payments',
    'refunds',
  ],
};

const SOURCE_URL = new URL('../src/', import.meta.url);
/** These write the table that their caller names. */
const GENERIC_WRITERS = [
  'platform/jobs/expired-rows.ts',
  'platform/jobs/retention.ts',
  'modules/dispatch/matching/replace-rows.ts',
  'modules/monitoring/archive/pack-series.ts',
];
const WRITE_PATTERNS = [
  /\b(?:insertInto|updateTable|deleteFrom|mergeInto|defineExpiryTask|defineRetentionTask)\(\s*'?(\w+)/g,
  /\breplaceRows\(\s*\w+,\s*'?(\w+)/g,
  /\b(?:insert into|delete from|merge into|truncate table)\s+(\S+)/g,
  /\bupdate\s+(\S+)(?:\s+as\s+\w+)?\s+set\b/g,
];

function listWrittenTables(source) {
  return WRITE_PATTERNS.flatMap((pattern) => [...source.matchAll(pattern)]).map(([, table]) =>
    camelCase(table),
  );
}

function listWrites() {
  return readdirSync(SOURCE_URL, { recursive: true })
    .filter(
      (path) =>
        path.endsWith('.ts') && !path.startsWith('migrations/') && !GENERIC_WRITERS.includes(path),
    )
    .flatMap((path) =>
      listWrittenTables(readFileSync(new URL(path, SOURCE_URL), 'utf8')).map((table) => ({
        path,
        table,
      })),
    );
}

test('every table has exactly one owner', async ({ stack }) => {
  const tables = await queryRows(
    stack,
    `select relname from pg_class
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname !~ '^kysely_'`,
  );

  expect(Object.values(TABLES_BY_OWNER).flat().sort()).toEqual(
    tables.map(({ relname }) => camelCase(relname)).sort(),
  );
});

test('only its owner writes a table', () => {
  const isOwnWrite = ({ path, table }) => {
    const owner = findKey(TABLES_BY_OWNER, (tables) => tables.includes(table));
    return path.replace('modules/', '').startsWith(`${owner}/`);
  };

  expect(listWrites().filter((write) => !isOwnWrite(write))).toEqual([]);
});

test.for([
  "db.updateTable('alertSms').set({})",
  'sql`insert into alert_sms (phone) values (1)`',
  'sql`update alert_sms as sms\n set phone = 1`',
  'sql`with deleted as (delete from alert_sms) select`',
])('%s is recognized as a write', (source) => {
  expect(listWrittenTables(source)).toEqual(['alertSms']);
});
