import { MARKET_KINDS, VEHICLE_LENGTHS_M, type PlatformConfig } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  cityCodeField,
  countField,
  definePage,
  defineText,
  emailField,
  fenField,
  instantField,
  numberField,
  pageQueryFields,
  pointFields,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
  type Schema,
} from '../../schema';
import { couponTemplateFields } from './coupons';
import { districtCodeField, marketIdField } from './places';
import { vehicleLengthField, volumeField, weightField } from './quotes';
import { timetableSchema } from './timetable';

const rateField = fenField.min(1).max(100_000);
const factorField = numberField.greater(0).max(10);
const lineRateSchema = defineObject({ fenPerTonneKm: rateField, minRatedKg: weightField });

const campaignSchema = defineObject({
  enabled: booleanField,
  coupons: defineList(defineObject(couponTemplateFields)).max(20),
});

const ratesSchema = defineObject({
  vehicles: defineList(
    defineObject({
      lengthM: vehicleLengthField,
      fenPerKm: rateField,
      payloadKg: weightField,
      volumeM3: volumeField,
    }),
  )
    .length(VEHICLE_LENGTHS_M.length)
    .unique('lengthM'),
  consolidated: lineRateSchema,
  market: lineRateSchema,
  volumetricKgPerM3: allowMissing(allowNull(numberField.min(1).max(1000))).description(
    'Without it, both lines ignore the volume',
  ),
  minFreightFen: allowMissing(
    defineObject({
      dedicated: allowMissing(fenField),
      consolidated: allowMissing(fenField),
      market: allowMissing(fenField),
    }),
  ),
  bandFactor: defineObject({ frozen: factorField, chilled: factorField, fresh: factorField }),
  insuranceRate: numberField.min(0).max(1),
  receiptReturnFen: fenField,
  warehouseDeliveryFen: fenField,
});

const claimsSchema = defineObject({
  windowDays: countField.min(1).max(365),
  overdueHours: countField.min(1).max(720),
  freightMultiple: numberField.min(1).max(100),
});

const dayCountField = countField.min(1).max(365);

export const accountTermsFields = {
  reminderDays: defineList(dayCountField).max(10).unique(),
  pauseAfterDays: allowNull(dayCountField).description('Null for never'),
  maxDeclaredValueFen: fenField,
};
export const accountTermsSchema = defineObject(accountTermsFields);

const coverageSchema = defineObject({
  pickupCities: defineList(cityCodeField).unique(),
  deliveryCities: defineList(cityCodeField).unique(),
});

const marketsSchema = defineList(
  defineObject({
    id: marketIdField,
    name: defineText(100),
    english: defineText(100),
    kind: defineEnum(MARKET_KINDS),
    cityCode: cityCodeField,
    districtCode: districtCodeField,
    ...pointFields,
  }),
)
  .max(1000)
  .unique('id');

const operatorSchema = defineObject({
  name: defineText(100),
  phone: defineText(30).description('Shown as written, so a landline or a 400 number fits'),
  email: emailField,
  address: defineText(200),
  icpFilingNumber: defineText(50),
});

export const platformConfigSchema: Schema<PlatformConfig> = defineObject({
  campaign: campaignSchema,
  rates: ratesSchema,
  claims: claimsSchema,
  accountTerms: accountTermsSchema,
  coverage: coverageSchema,
  markets: marketsSchema,
  timetable: timetableSchema,
  operator: allowNull(operatorSchema),
});

const configOverrideSchema = defineObject({
  campaign: allowMissing(allowNull(campaignSchema)),
  rates: allowMissing(allowNull(ratesSchema)),
  claims: allowMissing(allowNull(claimsSchema)),
  accountTerms: allowMissing(allowNull(accountTermsSchema)),
  coverage: allowMissing(allowNull(coverageSchema)),
  markets: allowMissing(allowNull(marketsSchema)),
  timetable: allowMissing(allowNull(timetableSchema)),
  operator: allowMissing(allowNull(operatorSchema)),
}).description('A section that is null has its bundled default');
export type ConfigOverride = Infer<typeof configOverrideSchema>;

const configVersionSchema = defineObject({
  seq: countField,
  createdAt: instantField,
  sections: configOverrideSchema,
});
export type ConfigVersion = Infer<typeof configVersionSchema>;

export const configEndpoints = {
  getConfig: {
    summary: 'Get the campaign, rates, coverage, market directory, timetable and operator in force',
    method: 'GET',
    path: '/v1/config',
    access: 'guest',
    reply: platformConfigSchema,
  },
  setConfigOverride: {
    summary: 'Replace the given sections. An omitted section stays, and null reverts one.',
    method: 'PUT',
    path: '/v1/operations/config',
    access: 'operations',
    maxBodyBytes: 512 * 1024,
    body: configOverrideSchema,
    reply: platformConfigSchema,
  },
  listConfigVersions: {
    summary: 'List every version of the override, newest first',
    method: 'GET',
    path: '/v1/operations/config/versions',
    access: 'operations',
    query: defineObject(pageQueryFields),
    reply: definePage(configVersionSchema),
  },
} as const satisfies EndpointTable;
