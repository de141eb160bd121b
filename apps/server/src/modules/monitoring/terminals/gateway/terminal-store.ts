/**
 * The gateway's queries. Concurrent calls share one statement, so a fleet that connects all at once
 * occupies only a few pooled connections.
 */
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import pick from 'lodash/pick';

import type { Context } from '../../../../platform/context';
import { hashToken, hashWithKey } from '../../../../platform/credentials';
import { isAnyOf, toRecordSet } from '../../../../platform/database/rows';
import type { Row } from '../../../../platform/database/tables';
import { publishEvents } from '../../../../platform/events/publish';
import { createGroupCommit } from '../../telemetry/group-commit';
import { changeEnrollment } from '../enrollments';
import { endEnrollment } from '../past-enrollments';
import type { Registration } from '../protocol/identification';

/** The payload is the id of a vehicle whose terminal has authenticated in another process. */
export const AUTHENTICATION_TOPIC = 'terminal-authentication';

/** 80 bits. Hex, because an installer may have to type the code, and terminals have little room for it. */
const AUTH_CODE_BYTES = 10;

const ONE_BATCH_AT_A_TIME = { concurrency: 1 };

const ENROLLMENT_COLUMNS = [
  'vehicleId',
  'terminalKey',
  'probes',
  'registrationId',
  'authCodeHash',
  'firstAuthenticatedAt',
  'timeZone',
  'movedAt',
] as const;

type TerminalRow = Row<'terminals'>;
type RegistrationRow = Pick<
  TerminalRow,
  'vehicleId' | 'registrationId' | 'authCodeHash' | 'device'
>;

export interface Enrollment extends Pick<TerminalRow, (typeof ENROLLMENT_COLUMNS)[number]> {
  carrierId: string;
  plate: string;
  hasCarrierKey: boolean;
  hasPendingLocations: boolean;
}

export interface TerminalStore {
  findEnrollment(terminalKey: string): Promise<Enrollment | undefined>;
  /** Resolves with the auth code, or with undefined if the terminal has registered before. */
  registerTerminal(enrollment: Enrollment, registration: Registration): Promise<string | undefined>;
  recordAuthentication(enrollment: Enrollment): Promise<void>;
  saveTimeZone(enrollment: Enrollment): Promise<void>;
  deregisterTerminal(enrollment: Enrollment): Promise<void>;
}

/** `runBatch` resolves with the result of each input, at that input's index. */
function batchCalls<Input, Result>(
  runBatch: (inputs: Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result | undefined> {
  const enqueueCall = createGroupCommit<{ rows: [Input]; result?: Result }>(
    ONE_BATCH_AT_A_TIME,
    async (calls) => {
      const results = await runBatch(calls.map(({ rows }) => rows[0]));
      calls.forEach((call, index) => (call.result = results[index]));
    },
  );

  return async (input) => {
    const call: Parameters<typeof enqueueCall>[0] = { rows: [input] };
    await enqueueCall(call);
    return call.result;
  };
}

function batchWrites<Input>(
  writeBatch: (inputs: Input[]) => Promise<void>,
): (input: Input) => Promise<void> {
  return batchCalls<Input, void>(async (inputs) => {
    await writeBatch(inputs);
    return [];
  });
}

async function findEnrollments(
  { db }: Context,
  terminalKeys: string[],
): Promise<(Enrollment | undefined)[]> {
  const enrollments = await db
    .selectFrom('terminals')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select([...ENROLLMENT_COLUMNS, 'carrierId', 'plate'])
    .select(
      sql<boolean>`exists (select from carrier_keys where carrier_id = vehicles.carrier_id)`.as(
        'hasCarrierKey',
      ),
    )
    .select(
      sql<boolean>`exists (select from pending_locations where terminal_key = terminals.terminal_key)`.as(
        'hasPendingLocations',
      ),
    )
    .where(isAnyOf('terminalKey', terminalKeys))
    .execute();
  const enrollmentsByKey = keyBy(enrollments, 'terminalKey');
  return terminalKeys.map((terminalKey) => enrollmentsByKey[terminalKey]);
}

/** Resolves with whether each row is its terminal's registration. */
async function saveRegistrations(
  { db, clock }: Context,
  rows: RegistrationRow[],
): Promise<boolean[]> {
  const { rows: savedRows } = await sql<Pick<TerminalRow, 'authCodeHash'>>`
    update terminals
    set auth_code_hash = request.auth_code_hash, device = request.device,
      registered_at = coalesce(terminals.registered_at, ${clock.now()})
    from ${toRecordSet('terminals', rows)} as request
    where terminals.vehicle_id = request.vehicle_id
      and terminals.registration_id = request.registration_id
      and terminals.first_authenticated_at is null
      and (terminals.auth_code_hash is null or terminals.auth_code_hash = request.auth_code_hash)
    returning terminals.auth_code_hash
  `.execute(db);
  const savedHashes = new Set(map(savedRows, 'authCodeHash'));
  return rows.map(({ authCodeHash }) => savedHashes.has(authCodeHash));
}

async function saveAuthentications(
  { db, clock, bus }: Context,
  enrollments: Enrollment[],
): Promise<void> {
  const firstUses = enrollments.filter(({ firstAuthenticatedAt }) => firstAuthenticatedAt === null);
  if (firstUses.length > 0) {
    await db
      .updateTable('terminals')
      .set({ firstAuthenticatedAt: clock.now(), hasConnected: true })
      .where(isAnyOf('vehicleId', map(firstUses, 'vehicleId')))
      .where(isAnyOf('authCodeHash', map(firstUses, 'authCodeHash')))
      .execute();
  }

  const events = enrollments.map(({ vehicleId }) => ({
    topic: AUTHENTICATION_TOPIC,
    payload: vehicleId,
  }));
  await publishEvents(db, events, bus.processId);
}

async function saveTimeZones({ db }: Context, enrollments: Enrollment[]): Promise<void> {
  const rows = enrollments.map((row) => pick(row, 'vehicleId', 'registrationId', 'timeZone'));
  await sql`
    update terminals set time_zone = request.time_zone
    from ${toRecordSet('terminals', rows)} as request
    where terminals.vehicle_id = request.vehicle_id
      and terminals.registration_id = request.registration_id
  `.execute(db);
}

/** The same device gets the same code, so it can repeat a registration whose reply was lost. */
function deriveAuthCode(
  { hashKeys }: Context,
  { terminalKey, registrationId }: Enrollment,
  { maker, model, deviceIdHex }: Registration,
): string {
  const identity = JSON.stringify([terminalKey, registrationId, maker, model, deviceIdHex]);
  const digest = hashWithKey(hashKeys.current, `terminal-auth-code:${identity}`);
  return Buffer.from(digest, 'base64url').toString('hex', 0, AUTH_CODE_BYTES);
}

export function createTerminalStore(context: Context): TerminalStore {
  const saveRegistration = batchCalls((rows: RegistrationRow[]) =>
    saveRegistrations(context, rows),
  );

  return {
    findEnrollment: batchCalls((terminalKeys: string[]) => findEnrollments(context, terminalKeys)),
    async registerTerminal(enrollment, registration) {
      const { vehicleId, registrationId } = enrollment;
      const { maker, model, plate } = registration;
      const authCode = deriveAuthCode(context, enrollment, registration);
      const isSaved = await saveRegistration({
        vehicleId,
        registrationId,
        authCodeHash: hashToken(authCode),
        device: { maker, model, plate },
      });
      return isSaved ? authCode : undefined;
    },
    recordAuthentication: batchWrites((rows: Enrollment[]) => saveAuthentications(context, rows)),
    saveTimeZone: batchWrites((rows: Enrollment[]) => saveTimeZones(context, rows)),
    async deregisterTerminal({ vehicleId, registrationId }) {
      await changeEnrollment(context, vehicleId, (transaction) =>
        endEnrollment(transaction, (eb) => eb.and({ vehicleId, registrationId })),
      );
    },
  };
}
