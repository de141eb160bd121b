import { ENDPOINTS } from '@coldchain/contract';
import {
  callAdministrationEndpoints,
  callPaperReceiptEndpoints,
  createOperationsClient,
  createScratchStack,
  createSettledShipment,
  generatePhone,
  issueInvoice,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import findKey from 'lodash/findKey';
import merge from 'lodash/merge';
import { expect, test as baseTest } from 'vitest';

import { queryRows } from './support/database';
import { getBaseTimeMs } from './support/fixtures';
import { buildInjection } from './support/injection';
import { createRequestSamples } from './support/request-samples';

const TELEMETRY_UPLOADS = ['ingestPositions', 'ingestReadings'];
/** These store at most a code, a cached distance or a job. */
const ENDPOINTS_WITHOUT_CHANGES = [
  'createQuote',
  'parseAddress',
  'quoteAddressChange',
  'receivePaymentCallback',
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
/** For the endpoints whose sample input repeats the stored values. */
const INPUT_CHANGES = {
  setVehicleAvailability: { body: { location: { lat: 31.2 } } },
  updateInvoiceTitle: { body: { title: '上海冷链有限公司' } },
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
    for (const entry of entries) (entriesByEndpoint[name] ??= []).push({ ...entry, callerId });
  });
  return entriesByEndpoint;
}

async function callSessionEndpoints(stack) {
  await stack.advanceTime(MINUTE);
  const { api } = await signInShipper(stack);
  const phone = generatePhone();
  await api.sendSecondContactCode({ body: { phone } });
  await api.confirmSecondContact({ body: { phone, code: stack.smsSender.getLatestCode(phone) } });
  await api.removeSecondContact();
  await api.deleteAccount();

  await (await signInShipper(stack)).api.signOut();

  const { token } = await signInShipper(stack);
  await stack
    .createClient()
    .revokeSession({ body: { unsignedToken: token.slice(0, token.lastIndexOf('.')) } });
}

async function callOperationsEndpoints(stack) {
  const operations = createOperationsClient(stack);
  const { shipper, order } = await createSettledShipment(stack);
  await issueInvoice(operations, await requestInvoice(shipper, [order.id]));

  await queryRows(
    stack,
    `insert into abandoned_jobs (kind, subject_id, failure_count, abandoned_at) values ('sample', '1', 1, now())`,
  );
  await operations.retryAbandonedJobs({ body: { kind: 'sample' } });
}

async function callEveryEndpoint(stack, entriesByEndpoint) {
  await callSessionEndpoints(stack);
  await callOperationsEndpoints(stack);
  await callAdministrationEndpoints(stack, await createSettledShipment(stack));
  await callPaperReceiptEndpoints(stack, await signInShipper(stack));
  const { tokens, buildValidInput } = await createRequestSamples(stack);

  for (const name of MUTATING_ENDPOINTS.filter((candidate) => !entriesByEndpoint[candidate])) {
    const endpoint = ENDPOINTS[name];
    const input = merge(buildValidInput(name), INPUT_CHANGES[name]);
    await stack.server.http.inject(buildInjection(endpoint, tokens[endpoint.access], input));
  }
}

const test = baseTest.extend({
  entriesByEndpoint: [
    async ({}, use) => {
      const stack = await createScratchStack({ getBaseTimeMs });
      const entriesByEndpoint = watchAuditEntries(stack);
      await stack.listen();
      await callEveryEndpoint(stack, entriesByEndpoint).finally(stack.close);
      await use(entriesByEndpoint);
    },
    { scope: 'file' },
  ],
});

test.for(MUTATING_ENDPOINTS)(
  '%s records its caller as the actor',
  (name, { entriesByEndpoint }) => {
    const actorKind = ACTOR_KIND_BY_ACCESS[ENDPOINTS[name].access];

    expect(entriesByEndpoint[name]).toBeDefined();
    for (const entry of entriesByEndpoint[name]) {
      expect(entry).toMatchObject({ actorKind, actorId: entry.callerId });
    }
  },
);
