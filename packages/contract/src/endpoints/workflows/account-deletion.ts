import type { EndpointTable } from '../../endpoint';

export const accountDeletionEndpoints = {
  deleteAccount: {
    summary:
      'Delete the account and its personal data. Financial and temperature records are kept.',
    method: 'DELETE',
    path: '/v1/me',
    access: 'shipper',
  },
} as const satisfies EndpointTable;
