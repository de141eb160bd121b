import { LINE_SERVICE_TYPES, type Departure, type Lane, type Timetable } from '@coldchain/domain';

import { dateField, validateDateOrder } from '../../date-range';
import type { EndpointTable } from '../../endpoint';
import { cityCodeField, clockTimeField, countField, instantField, numberField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Schema,
} from '../../schema';

const laneFields = {
  serviceType: defineEnum(LINE_SERVICE_TYPES),
  from: cityCodeField,
  to: cityCodeField,
};

const weekdaysField = defineList(countField.min(1).max(7))
  .unique()
  .description('The days of departure, from 1 for Monday to 7 for Sunday');
const transitHoursField = numberField.min(1).max(720);

const distanceTiersSchema = defineList(
  defineObject({
    minKm: countField,
    weekdays: weekdaysField,
    cutoffTime: clockTimeField,
    departureTime: clockTimeField,
    transitHours: transitHoursField,
  }),
)
  .max(50)
  .unique('minKm')
  .custom((tiers: { minKm: number }[], helpers) =>
    tiers.some(({ minKm }) => minKm === 0)
      ? tiers
      : helpers.message({ custom: '{{#label}} must have a tier with minKm 0' }),
  );

function isSameLane(first: Lane, second: Lane): boolean {
  return (
    first.serviceType === second.serviceType && first.from === second.from && first.to === second.to
  );
}

export const timetableSchema: Schema<Timetable> = defineObject({
  consolidated: distanceTiersSchema,
  market: distanceTiersSchema,
  lanes: defineList(
    defineObject({
      ...laneFields,
      weekdays: allowMissing(weekdaysField),
      cutoffTime: allowMissing(clockTimeField),
      departureTime: allowMissing(clockTimeField),
      transitHours: allowMissing(transitHoursField),
    }),
  )
    .max(1000)
    .unique(isSameLane),
  closedDates: defineList(
    defineObject({ fromDate: dateField, toDate: dateField }).custom(validateDateOrder),
  ).max(100),
});

const departureSchema: Schema<Departure> = defineObject({
  cutoffAt: instantField,
  departsAt: instantField,
  arrivesAt: instantField,
});

export const departureField = allowMissing(allowNull(departureSchema)).description(
  'Null for a dedicated vehicle, and for an order that predates the timetable',
);

export const requestedDepartureField = departureField.description(
  'For a line: an item of `GET /v1/departures`. Defaults to the first whose `cutoffAt` is not before `windowEnd`.',
);

export const timetableEndpoints = {
  listDepartures: {
    summary: "List a line's next 14 departures. Empty if it does not serve the two cities.",
    method: 'GET',
    path: '/v1/departures',
    access: 'guest',
    query: defineObject(laneFields),
    reply: defineList(departureSchema),
  },
} as const satisfies EndpointTable;
