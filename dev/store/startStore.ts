import { Hono } from 'hono';
import type { StandIn, StandInOptions } from '../server/StandIn';
import { createDeviceRoutes } from './createDeviceRoutes';
import { createPageRoutes } from './createPageRoutes';
import { DevStore } from './DevStore';

/** Points the production verifiers at a local App Store and a local Google Play. */
export function startStore(options: StandInOptions): Promise<StandIn & { devStore: DevStore }> {
  const devStore = new DevStore(options);
  const { apple, google } = devStore;

  const routes = new Hono();
  routes.use('/store/api/*', async (c, next) => {
    devStore.apiRequestCount += 1;
    return devStore.isApiAvailable ? next() : c.body(null, 503);
  });
  routes.route('/store/api/apple', apple.routes);
  routes.route('/store/api/google', google.routes);
  routes.route('/store/customers', createDeviceRoutes(devStore));
  routes.route('/store', createPageRoutes(devStore));

  return Promise.resolve({
    devStore,
    routes,
    adapters: { storeEndpoints: { apple: apple.endpoints, google: google.endpoints } },
    environment: {
      ...apple.environment,
      ...google.environment,
      TERMS_URL: `${options.url}/dev/store/terms`,
    },
  });
}
