import type { EndpointTable } from '../../endpoint';

export const accountDeletionEndpoints = {
  deleteAccount: {
    summary:
      'Delete the user and every account that has no other member. Financial and temperature records are kept.',
    method: 'DELETE',
    path: '/v1/me',
    access: 'shipper',
    permission: 'self',
  },
} as const satisfies EndpointTable;
