import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRefreshControl } from '../src/ui/refresh-control';

test.each([true, false])(
  'with online %s, a pending refresh has the same spinner state',
  (isOnline) => {
    onlineManager.setOnline(isOnline);
    const { result } = renderHook(() => useRefreshControl(() => new Promise(() => {})));

    act(() => result.current.props.onRefresh());

    expect(result.current.props.refreshing).toBe(isOnline);
  },
);
