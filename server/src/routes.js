import { registerAccountLinkRoutes } from './accountLinks/routes.js';
import { registerAlertDeliveryRoutes } from './alertDelivery/routes.js';
import { registerAlertTemplateRoutes } from './alertTemplates/routes.js';
import { registerAlertRoutes } from './alerts/routes.js';
import { registerAuditRoutes } from './audit/routes.js';
import { registerCampusRoutes } from './campuses/routes.js';
import { registerCapRoutes } from './cap/routes.js';
import { registerChatRoutes } from './chat/routes.js';
import { registerContactRoutes } from './contacts/routes.js';
import { toPriorityContext } from './context.js';
import { registerDeviceDataRoutes } from './deviceData/routes.js';
import { registerDeviceRoutes } from './devices/routes.js';
import { registerDistrictRoutes } from './district/routes.js';
import { registerGuideRoutes } from './guides/routes.js';
import { registerHelpRequestRoutes } from './helpRequests/routes.js';
import { enforceAccess } from './http/access.js';
import { registerPageRoutes } from './http/pages.js';
import { registerIntegrationRoutes } from './integrations/routes.js';
import { registerMapImportRoutes } from './mapImports/routes.js';
import { registerMapPointRoutes } from './mapPoints/routes.js';
import { registerSessionRoutes } from './sessions/routes.js';
import { registerSharingRoutes } from './sharing/routes.js';
import { registerStaffUserRoutes } from './staffUsers/routes.js';
import { registerStatusRoutes } from './status/routes.js';
import { registerTestDeviceRoutes } from './testDevices/routes.js';
import { registerTileRoutes } from './tiles/routes.js';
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
  registerDeviceDataRoutes,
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
