import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';

export function createAdsFeature(context: ServerContext): ServerFeature {
  context.logger.debug('ads has no routes');
  return { routes: createRouter() };
}
