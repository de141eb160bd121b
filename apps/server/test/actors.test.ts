import { ENDPOINTS } from '@coldchain/contract';
import {
  callEveryEndpoint,
  createScratchStack,
  createShipmentInTransit,
} from '@coldchain/dev-server';
import findKey from 'lodash/findKey';
import { expect, test as baseTest } from 'vitest';

import { queryRows } from './support/database';
import { getBaseTimeMs } from './support/fixtures';

const TELEMETRY_UPLOADS = ['ingestPositions', 'ingestReadings', 'ingestReports'];
/** These store at most a code, a cached distance or a job. */
const ENDPOINTS_WITHOUT_CHANGES = [
  'createQuote',
  'parseAddress',
  'quoteAddressChange',
  'quoteOrderBatch',
  'receivePaymentCallback',
  'receiveWechatPayCallback',
  'sendSecondContactCode',
  'sendSignInCode',
];
const MUTATING_ENDPOINTS = Object.keys(ENDPOINTS).filter(
  (name) =>
    ENDPOINTS[name].method !== 'GET' &&
    ![...TELEMETRY_UPLOADS, ...ENDPOINTS_WITHOUT_CHANGES].includes(name),
);
const ACTOR_KIND_BY_ACCESS = {
  shipper: 'member',
  carrier: 'carrier',
  operations: 'operations',
  guest: 'system',
};

/** Collects the audit entries of each endpoint, with its caller's id. Requests must not overlap. */
function watchAuditEntries(stack) {
  const entriesByEndpoint = {};
  let lastSeq;

  stack.server.http.addHook('onRequest', async () => {
    [{ lastSeq }] = await queryRows(
      stack,
      'select coalesce(max(seq), 0) as last_seq from audit_entries',
    );
  });
  stack.server.http.addHook('onSend', async ({ method, routeOptions, callerContext }) => {
    const name = findKey(ENDPOINTS, { method, path: routeOptions.url });
    const callerId = callerContext?.userId ?? callerContext?.carrierId ?? null;
    const entries = await queryRows(stack, 'select * from audit_entries where seq > $1', [lastSeq]);
    (entriesByEndpoint[name] ??= []).push(...entries.map((entry) => ({ ...entry, callerId })));
  });
  return entriesByEndpoint;
}

async function callEndpoints(stack) {
  await queryRows(
    stack,
    `insert into abandoned_jobs (kind, subject_id, failure_count, abandoned_at) values ('sample', '1', 1, now())`,
  );
  await callEveryEndpoint(stack, await createShipmentInTransit(stack));
}

const test = baseTest.extend({
  entriesByEndpoint: [
    async ({}, use) => {
      const stack = await createScratchStack({ getBaseTimeMs });
      const entriesByEndpoint = watchAuditEntries(stack);
      await stack.listen();
      await callEndpoints(stack).finally(stack.close);
      await use(entriesByEndpoint);
    },
    { scope: 'file' },
  ],
});

test('callEveryEndpoint calls every endpoint', ({ entriesByEndpoint }) => {
  expect(Object.keys(ENDPOINTS).filter((name) => !entriesByEndpoint[name])).toEqual([]);
});

test.for(MUTATING_ENDPOINTS)(
  '%s records its caller as the actor',
  (name, { entriesByEndpoint }) => {
    const actorKind = ACTOR_KIND_BY_ACCESS[ENDPOINTS[name].access];

    expect(entriesByEndpoint[name]).not.toHaveLength(0);
    for (const entry of entriesByEndpoint[name]) {
      expect(entry).toMatchObject({ actorKind, actorId: entry.callerId });
    }
  },
);
