import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';

export function createSharingFeature(context: ServerContext): ServerFeature {
  context.logger.debug('sharing has no routes');
  return { routes: createRouter() };
}
