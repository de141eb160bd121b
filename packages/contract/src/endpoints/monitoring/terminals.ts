import type { EndpointTable } from '../../endpoint';
import { countField, defineCode, idField, instantField, stringField } from '../../fields';
import { allowNull, defineEnum, defineList, defineObject, type Infer } from '../../schema';

const MAX_PROBE_SLOT = 16;

const enrollmentFields = {
  terminalId: defineCode(
    (code) => /^(?!0+$)[\dA-F]{1,20}$/.test(code),
    'have 1 to 20 decimal or hex digits, not all of them 0',
  ).description("The phone number in the terminal's frames. Leading zeros are ignored."),
  probes: defineList(countField.min(1).max(MAX_PROBE_SLOT))
    .max(MAX_PROBE_SLOT)
    .unique()
    .description('The slots that have a temperature probe, from 1. Slot 1 is the sensor `T1`.'),
};

const terminalRequestSchema = defineObject(enrollmentFields);
export type TerminalRequest = Infer<typeof terminalRequestSchema>;

const deviceTextField = stringField.allow('');

const terminalSchema = defineObject({
  vehicleId: idField,
  ...enrollmentFields,
  registeredAt: allowNull(instantField).description('Null while the terminal may register'),
  firstAuthenticatedAt: allowNull(instantField),
  timeZone: allowNull(defineEnum(['GMT+8', 'UTC'])).description(
    "The zone of the terminal's clock. Null until its locations show it.",
  ),
  device: allowNull(
    defineObject({ maker: deviceTextField, model: deviceTextField, plate: deviceTextField }),
  ).description('What the terminal stated in its registration'),
});
export type Terminal = Infer<typeof terminalSchema>;

const TERMINAL_PATH = '/v1/carrier/vehicles/:vehicleId/terminal';
const vehicleParamsSchema = defineObject({ vehicleId: idField });

export const terminalEndpoints = {
  enrollTerminal: {
    summary:
      "Enroll a vehicle's JT/T 808 terminal, or change its probes. The same `terminalId` keeps its registration.",
    method: 'PUT',
    path: TERMINAL_PATH,
    access: 'carrier',
    params: vehicleParamsSchema,
    body: terminalRequestSchema,
    reply: terminalSchema,
  },
  getTerminal: {
    summary: "Get a vehicle's terminal",
    method: 'GET',
    path: TERMINAL_PATH,
    access: 'carrier',
    params: vehicleParamsSchema,
    reply: terminalSchema,
  },
  resetTerminal: {
    summary:
      "Revoke a terminal's auth code, and let it register again. A repeat with the same `requestId` changes nothing.",
    method: 'POST',
    path: `${TERMINAL_PATH}/reset`,
    access: 'carrier',
    params: vehicleParamsSchema,
    body: defineObject({ requestId: idField }),
    reply: terminalSchema,
  },
  removeTerminal: {
    summary: "Remove a vehicle's terminal, if it has one",
    method: 'DELETE',
    path: TERMINAL_PATH,
    access: 'carrier',
    params: vehicleParamsSchema,
  },
} as const satisfies EndpointTable;
