import { registerAlertDeliveryRoutes } from './alerts/delivery/routes.js';
import { registerAlertRoutes } from './alerts/routes.js';
import { registerAlertTemplateRoutes } from './alerts/templates/routes.js';
import { registerTestDeviceRoutes } from './alerts/testDevices/routes.js';
import { registerIntegrationRoutes } from './cap/integrations/routes.js';
import { registerCapRoutes } from './cap/routes.js';
import { registerStatusRoutes } from './channels/status/routes.js';
import { registerChatRoutes } from './chat/routes.js';
import { registerDeviceRoutes } from './devices/routes.js';
import { registerSharingRoutes } from './devices/sharing/routes.js';
import { registerCampusRoutes } from './directory/campuses/routes.js';
import { registerContactRoutes } from './directory/contacts/routes.js';
import { registerDistrictRoutes } from './directory/district/routes.js';
import { registerGuideRoutes } from './directory/guides/routes.js';
import { registerHelpRequestRoutes } from './helpRequests/routes.js';
import { toPriorityContext } from './infrastructure/context.js';
import { enforceAccess } from './infrastructure/http/access.js';
import { registerPageRoutes } from './infrastructure/http/pages.js';
import { registerMapImportRoutes } from './maps/imports/routes.js';
import { registerMapPointRoutes } from './maps/points/routes.js';
import { registerTileRoutes } from './maps/tiles/routes.js';
import { registerAuditRoutes } from './records/audit/routes.js';
import { registerAccountLinkRoutes } from './staff/accountLinks/routes.js';
import { registerSessionRoutes } from './staff/sessions/routes.js';
import { registerStaffUserRoutes } from './staff/users/routes.js';
import { registerTipRoutes } from './tips/routes.js';
import { registerWalkRoutes } from './walks/routes.js';

const FEATURE_ROUTES = [
  registerAccountLinkRoutes,
  registerAlertDeliveryRoutes,
  registerAuditRoutes,
  registerCampusRoutes,
  registerChatRoutes,
  registerContactRoutes,
  registerDeviceRoutes,
  registerDistrictRoutes,
  registerGuideRoutes,
  registerHelpRequestRoutes,
  registerIntegrationRoutes,
  registerMapImportRoutes,
  registerMapPointRoutes,
  registerPageRoutes,
  registerSharingRoutes,
  registerStaffUserRoutes,
  registerTestDeviceRoutes,
  registerTileRoutes,
  registerTipRoutes,
  registerWalkRoutes,
];

const PRIORITY_ROUTES = [
  registerAlertRoutes,
  registerAlertTemplateRoutes,
  registerCapRoutes,
  registerSessionRoutes,
  registerStatusRoutes,
];

function registerFeatures(app, context, features) {
  for (const registerFeatureRoutes of features) {
    app.register(async (scope) => registerFeatureRoutes(scope, context));
  }
}

export function registerRoutes(app, context) {
  enforceAccess(app, toPriorityContext(context));
  registerFeatures(app, context, FEATURE_ROUTES);
  registerFeatures(app, toPriorityContext(context), PRIORITY_ROUTES);
}
