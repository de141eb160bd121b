import {
  DATUMS,
  isConsistentPlace,
  type Address,
  type Place,
  type PlaceInput,
} from '@coldchain/domain';
import type Joi from 'joi';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  cityCodeField,
  defineText,
  phoneField,
  pointFields,
  stringField,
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

export const MAX_PLACE_SEARCH_LENGTH = 100;

export const districtCodeField = allowNull(stringField.pattern(/^\d{6}$/, 'district code'));
export const marketIdField = defineText(60);
export const datumField = defineEnum(DATUMS);

const placeFields = {
  cityCode: cityCodeField,
  districtCode: districtCodeField,
  marketId: allowNull(marketIdField),
  ...pointFields,
  approximate: booleanField,
};

export const contactFields = {
  contactName: defineText(40),
  contactPhone: phoneField,
  contactExtension: allowMissing(stringField.pattern(/^\d{1,6}$/, 'extension').empty([null, ''])),
  otherPhones: allowMissing(defineText(100).empty([null, ''])),
};

export const addressFields = { ...placeFields, text: defineText(200), ...contactFields };

/** Drops unknown keys, so that any value that extends the schema, such as a reply, is accepted. */
export function definePlaceInput<Value extends Place>(
  schema: Joi.ObjectSchema<Value>,
): Schema<Value> {
  return schema
    .prefs({ stripUnknown: true })
    .custom((place: Value, helpers) =>
      isConsistentPlace(place)
        ? place
        : helpers.message({ custom: '{{#label}} has districtCode, lat or lng outside cityCode' }),
    );
}

export const placeInputSchema: Schema<PlaceInput> = definePlaceInput(
  defineObject({ ...placeFields, text: allowMissing(addressFields.text.empty([null, ''])) }),
);
export const addressInputSchema: Schema<Address> = definePlaceInput(defineObject(addressFields));

/** The official Chinese names of `cityCode` and its province. */
export const regionNameFields = { city: stringField, province: stringField };

/** The orders of a deleted account, which operations can read, have no street or contact. */
export const namedAddressSchema = defineObject({
  ...addressFields,
  ...regionNameFields,
  text: addressFields.text.allow(''),
  contactName: addressFields.contactName.allow(''),
  contactPhone: addressFields.contactPhone.allow(''),
});
export type NamedAddress = Infer<typeof namedAddressSchema>;

const placeSuggestionSchema = defineObject({
  ...placeFields,
  name: stringField,
  text: stringField.allow(''),
});
export type PlaceSuggestion = Infer<typeof placeSuggestionSchema>;

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Search for places by text',
    method: 'GET',
    path: '/v1/places',
    access: 'guest',
    acceptsShipperToken: true,
    maxRequestsPerMinute: 120,
    query: defineObject({
      text: defineText(MAX_PLACE_SEARCH_LENGTH),
      cityCode: allowMissing(cityCodeField),
    }),
    reply: defineList(placeSuggestionSchema),
  },
  reverseGeocode: {
    summary: 'Find the place at a coordinate',
    method: 'GET',
    path: '/v1/places/reverse',
    access: 'guest',
    acceptsShipperToken: true,
    maxRequestsPerMinute: 120,
    query: defineObject({ ...pointFields, datum: datumField }),
    reply: defineObject({ place: allowNull(placeSuggestionSchema) }),
  },
} as const satisfies EndpointTable;
