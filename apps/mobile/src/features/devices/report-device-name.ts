import noop from 'lodash/noop';

import { useApi, useLiveEvents } from '../../api/services';
import { getDeviceName } from '../../platform/device-name';

/** Names the session on each connection, which covers a failed request and a session from the first release. */
export function useReportDeviceName(): void {
  const api = useApi();

  useLiveEvents((event) => {
    if (event.type === 'ready') api.setDeviceName({ body: { name: getDeviceName() } }).catch(noop);
  });
}
