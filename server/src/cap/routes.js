import { registerDraftRoutes } from './drafts/routes.js';
import { registerFeedRoutes } from './feed/routes.js';
import { registerInboundRoute } from './inbound/routes.js';

export function registerCapRoutes(app, context) {
  registerFeedRoutes(app, context);
  registerDraftRoutes(app, context);
  // A plugin scope keeps the XML body parser from the other routes.
  app.register(async (scope) => registerInboundRoute(scope, context));
}
