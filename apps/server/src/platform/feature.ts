import type { Authenticators } from './http/authentication';
import type { Route } from './http/routes';
import type { Task } from './jobs/task';

/** What a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  tasks?: Task[];
  authenticators?: Authenticators;
  /** Run after the last request and job, while the database is still connected. */
  shutdownHooks?: (() => Promise<void>)[];
}

export function mergeFeatures(features: Feature[]): Required<Feature> {
  return {
    routes: features.flatMap(({ routes = [] }) => routes),
    tasks: features.flatMap(({ tasks = [] }) => tasks),
    shutdownHooks: features.flatMap(({ shutdownHooks = [] }) => shutdownHooks),
    authenticators: features.reduce<Authenticators>(
      (all, feature) => ({ ...all, ...feature.authenticators }),
      {},
    ),
  };
}
