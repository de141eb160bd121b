import { randomUUID } from 'node:crypto';

import { buildBatchMessage } from '@coldchain/dev-server';
import map from 'lodash/map';
import { expect } from 'vitest';

import { queryRows } from '../../support/database';
import { buildSample, enrollTerminal, openSession, test } from '../../support/terminals';

/** Removes `terminal` at `minute`, and enrolls it ten minutes later, by default for a new vehicle. */
async function moveTerminal(stack, { carrier, params, terminalId }, minute, options = {}) {
  await stack.clock.setTime(buildSample(minute).at);
  await carrier.api.removeTerminal({ params });
  await stack.clock.setTime(buildSample(minute + 10).at);
  return enrollTerminal(stack, { carrier, terminalId, ...options });
}

/** Resolves with the stored reports, in the order of time. */
async function uploadBuffer(stack, terminal, minutes) {
  const { client } = await openSession(stack, terminal);
  await client.deliverMessage(buildBatchMessage(minutes.map((minute) => buildSample(minute))));
  return queryRows(
    stack,
    `select vehicles.id as vehicle_id, temperatures
     from reports join vehicles on vehicles.seq = vehicle_seq order by at`,
  );
}

test('each buffered location counts for the vehicle that had the terminal', async ({
  stack,
  session,
}) => {
  const second = await moveTerminal(stack, session, 10);
  await openSession(stack, second);
  const third = await moveTerminal(stack, second, 30);

  const reports = await uploadBuffer(stack, third, [5, 25, 40]);

  expect(map(reports, 'vehicleId')).toEqual(map([session, second, third], 'vehicleId'));
});

test('a buffered location has the probes of its enrollment', async ({ stack, session }) => {
  const moved = await moveTerminal(stack, session, 10, { probes: [2] });

  const reports = await uploadBuffer(stack, moved, [5, 20]);

  expect(map(reports, 'temperatures')).toEqual([{ T1: -20.5, T2: -19 }, { T2: -19 }]);
});

test('a reset before the move keeps the buffer for the previous vehicle', async ({
  stack,
  session,
}) => {
  const { carrier, params } = session;
  await carrier.api.resetTerminal({ params, body: { requestId: randomUUID() } });
  const moved = await moveTerminal(stack, session, 10);

  expect(await uploadBuffer(stack, moved, [5])).toMatchObject([params]);
});

test('a location from between two vehicles counts for neither', async ({ stack, session }) => {
  const moved = await moveTerminal(stack, session, 10);

  expect(await uploadBuffer(stack, moved, [15])).toEqual([]);
});

test("a terminal cannot report for its previous carrier's vehicle", async ({ stack, session }) => {
  const moved = await moveTerminal(stack, session, 10, { carrier: undefined });

  expect(await uploadBuffer(stack, moved, [5])).toEqual([]);
});

test('a vehicle whose terminal never connected gets none of its buffer', async ({
  stack,
  terminal,
}) => {
  const moved = await moveTerminal(stack, terminal, 10);

  expect(await uploadBuffer(stack, moved, [5])).toEqual([]);
});

test('a terminal that is enrolled again for the same vehicle loses no location', async ({
  stack,
  session,
}) => {
  const enrolled = await moveTerminal(stack, session, 10, session.params);

  expect(await uploadBuffer(stack, enrolled, [5, 15])).toMatchObject([
    session.params,
    session.params,
  ]);
});
