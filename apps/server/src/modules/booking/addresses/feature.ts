import { addressEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './address-book';
import { parseAddress } from './parser/parse-address';

export const addressesFeature: Feature = {
  routes: defineRoutes(addressEndpoints, {
    parseAddress: (_context, { body }) => Promise.resolve(parseAddress(body.text)),
    listAddresses,
    createAddress: (context, { body }) => createAddress(context, body),
    updateAddress: (context, { params, body }) => updateAddress(context, params.addressId, body),
    deleteAddress: (context, { params }) => deleteAddress(context, params.addressId),
  }),
};
