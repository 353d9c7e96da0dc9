import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import { createAppLinkRoutes } from './appLinkRoutes';
import { createOwnerRoutes } from './ownerRoutes';
import { createViewerRoutes } from './viewerRoutes';

export function createSharingFeature(context: ServerContext): ServerFeature {
  const routes = createRouter();
  routes.route('/', createOwnerRoutes(context));
  routes.route('/', createViewerRoutes(context));
  routes.route('/', createAppLinkRoutes(context.settings));
  return { routes };
}
