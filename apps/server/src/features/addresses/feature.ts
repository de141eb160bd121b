import { addressEndpoints } from '@coldchain/contract';

import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './address-book';

export const addressesFeature: Feature = {
  routes: defineRoutes(addressEndpoints, {
    async parseAddress(_context, { body }) {
      // Loaded on first use, because its tables are the slowest and largest part of startup.
      const { parseAddress } = await import('./parser/parse-address');
      return parseAddress(body.text);
    },
    listAddresses,
    createAddress: (context, { body }) => createAddress(context, body),
    updateAddress: (context, { params, body }) => updateAddress(context, params.addressId, body),
    deleteAddress: (context, { params }) => deleteAddress(context, params.addressId),
  }),
};
