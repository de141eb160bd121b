import { MAX_PASTED_TEXT_LENGTH, MAX_SAVED_ADDRESSES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { defineText, idField, stringField } from '../../fields';
import { allowMissing, allowNull, defineList, defineObject, type Infer } from '../../schema';
import { addressFields, definePlaceInput, regionNameFields } from './places';

export const labeledAddressFields = { ...addressFields, label: defineText(20).allow('') };

export const labeledAddressSchema = definePlaceInput(defineObject(labeledAddressFields));
export type LabeledAddress = Infer<typeof labeledAddressSchema>;

const savedAddressSchema = defineObject({
  id: idField,
  ...labeledAddressFields,
  ...regionNameFields,
  previousVersions: allowMissing(
    defineList(defineObject(addressFields)).description('What edits have replaced, newest first'),
  ),
});
export type SavedAddress = Infer<typeof savedAddressSchema>;

export const pastedTextField = stringField.trim().max(MAX_PASTED_TEXT_LENGTH);

const parsedAddressSchema = defineObject({
  contactName: allowNull(stringField),
  contactPhone: allowNull(stringField.description('Digits, without country code or extension')),
  contactExtension: allowNull(stringField),
  otherPhones: allowNull(stringField.description("The contact's further numbers, as written")),
  province: allowNull(stringField),
  city: allowNull(stringField.description('Null for a county directly under its province')),
  district: allowNull(stringField),
  text: allowNull(stringField.description('Town, street, building and door')),
  unplaced: defineList(stringField).description('The pieces of the message that are in no field'),
});
export type ParsedAddress = Infer<typeof parsedAddressSchema>;

const addressParams = defineObject({ addressId: idField });

export const addressEndpoints = {
  parseAddress: {
    summary: 'Split a pasted message into address fields. An absent or uncertain field is null.',
    method: 'POST',
    path: '/v1/addresses/parse',
    access: 'guest',
    maxRequestsPerMinute: 300,
    body: defineObject({ text: pastedTextField }),
    reply: parsedAddressSchema,
  },
  listAddresses: {
    summary: "List the shipper's saved addresses, newest first",
    method: 'GET',
    path: '/v1/addresses',
    access: 'shipper',
    permission: 'dispatch',
    reply: defineList(savedAddressSchema),
  },
  createAddress: {
    summary: `Save an address, up to ${MAX_SAVED_ADDRESSES}. A duplicate returns the existing entry.`,
    method: 'POST',
    path: '/v1/addresses',
    access: 'shipper',
    permission: 'dispatch',
    body: labeledAddressSchema,
    reply: savedAddressSchema,
  },
  updateAddress: {
    summary: 'Replace a saved address. Orders keep their own copy.',
    method: 'PUT',
    path: '/v1/addresses/:addressId',
    access: 'shipper',
    permission: 'dispatch',
    params: addressParams,
    body: labeledAddressSchema,
    reply: savedAddressSchema,
  },
  deleteAddress: {
    summary: 'Delete a saved address. Orders keep their own copy.',
    method: 'DELETE',
    path: '/v1/addresses/:addressId',
    access: 'shipper',
    permission: 'dispatch',
    params: addressParams,
  },
} as const satisfies EndpointTable;
