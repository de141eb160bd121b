import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  definePage,
  defineText,
  idField,
  numberField,
  pageQueryFields,
  phoneField,
  pointFields,
  stringField,
} from '../../fields';
import { allowMissing, defineObject, type Infer } from '../../schema';
import { datumField } from '../booking/places';
import { tempBandField, volumeField, weightField } from '../booking/quotes';

const locationSchema = defineObject({ ...pointFields, datum: datumField });

const vehicleFields = {
  plate: defineText(12).uppercase(),
  lengthM: numberField.min(2).max(18).description('The length of the body, in meters'),
  coldestBand: tempBandField,
  payloadKg: weightField,
  volumeM3: volumeField,
  driverName: defineText(40),
  driverPhone: phoneField,
  available: booleanField,
};

const vehicleRequestSchema = defineObject({
  ...vehicleFields,
  plate: vehicleFields.plate
    .custom((plate: string, helpers) =>
      /[\p{L}\p{N}]/u.test(plate)
        ? plate
        : helpers.message({ custom: '{{#label}} must contain a letter or a digit' }),
    )
    .description(
      'Plates that differ only in case, width, spaces or punctuation are the same plate',
    ),
  location: locationSchema,
});
export type VehicleRequest = Infer<typeof vehicleRequestSchema>;

const vehicleSchema = defineObject({ id: idField, ...vehicleFields, ...pointFields });
export type Vehicle = Infer<typeof vehicleSchema>;

export const carrierEndpoints = {
  createCarrier: {
    summary: 'Register a carrier',
    method: 'POST',
    path: '/v1/operations/carriers',
    access: 'operations',
    body: defineObject({ name: defineText(100) }),
    reply: defineObject({ id: idField, name: stringField }),
  },
  createCarrierKey: {
    summary: 'Issue an API key for a carrier. The key is returned only once.',
    method: 'POST',
    path: '/v1/operations/carriers/:carrierId/keys',
    access: 'operations',
    params: defineObject({ carrierId: idField }),
    reply: defineObject({ id: idField, key: stringField }),
  },
  revokeCarrierKey: {
    summary: "Revoke a carrier's API key",
    method: 'DELETE',
    path: '/v1/operations/carriers/:carrierId/keys/:keyId',
    access: 'operations',
    params: defineObject({ carrierId: idField, keyId: idField }),
  },
  registerVehicle: {
    summary: "Register a vehicle, or update the carrier's vehicle with the same plate",
    method: 'POST',
    path: '/v1/carrier/vehicles',
    access: 'carrier',
    body: vehicleRequestSchema,
    reply: vehicleSchema,
  },
  listVehicles: {
    summary: "List the carrier's vehicles",
    method: 'GET',
    path: '/v1/carrier/vehicles',
    access: 'carrier',
    query: defineObject(pageQueryFields),
    reply: definePage(vehicleSchema),
  },
  setVehicleAvailability: {
    summary: 'Set whether a vehicle takes offers, and where it is',
    method: 'PUT',
    path: '/v1/carrier/vehicles/:vehicleId/availability',
    access: 'carrier',
    params: defineObject({ vehicleId: idField }),
    body: defineObject({ available: booleanField, location: allowMissing(locationSchema) }),
    reply: vehicleSchema,
  },
} as const satisfies EndpointTable;
