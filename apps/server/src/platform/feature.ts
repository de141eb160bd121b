import type { Authenticators } from './http/authentication';
import type { Route } from './http/routes';
import type { Task } from './jobs/worker';

/** What a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  tasks?: Task[];
  authenticators?: Authenticators;
}

export function mergeFeatures(features: Feature[]): Required<Feature> {
  return {
    routes: features.flatMap(({ routes = [] }) => routes),
    tasks: features.flatMap(({ tasks = [] }) => tasks),
    authenticators: features.reduce<Authenticators>(
      (all, feature) => ({ ...all, ...feature.authenticators }),
      {},
    ),
  };
}
