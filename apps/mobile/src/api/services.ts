import type { ApiClient } from '@coldchain/contract';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { LiveClient, LiveClientEvent } from './live-client';

export interface Services {
  apiUrl: string;
  api: ApiClient;
  liveClient: LiveClient;
  /** The storage namespace of the account in which both clients act. */
  namespace: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}

export function useLiveEvents(listener: (event: LiveClientEvent) => void): void {
  const { liveClient } = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => liveClient.addListener((event) => handleEvent(event)), [liveClient]);
}
