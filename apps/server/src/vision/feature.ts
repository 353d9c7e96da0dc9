import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';

export function createVisionFeature(context: ServerContext): ServerFeature {
  context.logger.debug('vision has no routes');
  return { routes: createRouter() };
}
