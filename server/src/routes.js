import { registerAlertPhotoRoutes } from './alerts/photos/routes.js';
import { registerPublicPageRoutes } from './alerts/publicPages/routes.js';
import { registerAlertReceiptRoutes, registerAlertRoutes } from './alerts/routes.js';
import { registerScheduledAlertRoutes } from './alerts/scheduled/routes.js';
import { registerAlertTemplateRoutes } from './alerts/templates/routes.js';
import { registerCapDraftRoutes } from './cap/drafts/routes.js';
import { registerCapFeedRoutes } from './cap/feed/routes.js';
import { registerCapInboundRoutes } from './cap/inbound/routes.js';
import { registerIntegrationRoutes } from './cap/integrations/routes.js';
import { registerStatusRoutes } from './channels/status/routes.js';
import { registerPresetReplyRoutes } from './chat/presets/routes.js';
import { registerConversationRoutes, registerMessageRoutes } from './chat/routes.js';
import { authenticateDevice } from './devices/authentication.js';
import { registerEnrollmentRoutes } from './devices/enrollments/routes.js';
import { registerDeviceRoutes } from './devices/routes.js';
import { registerSharingRoutes } from './devices/sharing/routes.js';
import { registerSyncRoutes } from './devices/sync/routes.js';
import { registerCampusRoutes } from './directory/campuses/routes.js';
import { registerContactRoutes } from './directory/contacts/routes.js';
import { registerDistrictRoutes } from './directory/district/routes.js';
import { registerGuideRoutes } from './directory/guides/routes.js';
import { registerEscalationRoutes } from './escalation/routes.js';
import {
  registerAssignmentRoutes,
  registerResponderRoutes,
} from './helpRequests/responders/routes.js';
import {
  registerHelpDispatchRoutes,
  registerHelpHistoryRoutes,
  registerHelpPointRoutes,
  registerHelpRequestRoutes,
} from './helpRequests/routes.js';
import { registerCheckInRoutes, registerRollCallRoutes } from './incidents/rollCalls/routes.js';
import { registerIncidentRecordRoutes, registerIncidentRoutes } from './incidents/routes.js';
import { ApiError } from './infrastructure/errors.js';
import { getBearerToken } from './infrastructure/http/access.js';
import { registerPageRoutes } from './infrastructure/http/pages.js';
import { limitClientRoutes } from './infrastructure/limits/clientLimit.js';
import { limitUnfinishedUploads } from './infrastructure/limits/uploadLimit.js';
import { registerMapImportRoutes } from './maps/imports/routes.js';
import { registerMapPointRoutes } from './maps/points/routes.js';
import { registerTileRoutes } from './maps/tiles/routes.js';
import { registerAuditRoutes } from './records/audit/routes.js';
import { registerCleryRoutes } from './records/clery/routes.js';
import { registerRetentionRoutes } from './records/retention/routes.js';
import { registerRecordRoutes } from './records/routes.js';
import { registerTimerDeadlineRoutes, registerTimerTrackingRoutes } from './safetyTimers/routes.js';
import { registerAccountLinkRoutes } from './staff/accountLinks/routes.js';
import { registerSessionRoutes } from './staff/sessions/routes.js';
import { authenticateStaff } from './staff/sessions/service.js';
import { registerStaffUserRoutes } from './staff/users/routes.js';
import { registerTipRoutes } from './tips/routes.js';
import {
  registerWalkerRoutes,
  registerWalkMonitorRoutes,
  registerWatcherRoutes,
} from './walks/routes.js';

/** These get the context whose `pool` is the priority pool: see createServer.js. */
const PRIORITY_ROUTES = [
  registerAlertRoutes,
  registerAlertTemplateRoutes,
  registerAssignmentRoutes,
  registerCapDraftRoutes,
  registerCapFeedRoutes,
  registerCapInboundRoutes,
  registerHelpDispatchRoutes,
  registerHelpRequestRoutes,
  registerIncidentRoutes,
  registerMessageRoutes,
  registerPresetReplyRoutes,
  registerRollCallRoutes,
  registerScheduledAlertRoutes,
  registerPublicPageRoutes,
  registerSessionRoutes,
  registerStatusRoutes,
  registerSyncRoutes,
  registerTimerDeadlineRoutes,
  registerWalkMonitorRoutes,
];

/** Location points, and any uncached request that every phone sends at launch, belong here. */
const STANDARD_ROUTES = [
  registerAccountLinkRoutes,
  registerAlertPhotoRoutes,
  registerAlertReceiptRoutes,
  registerAuditRoutes,
  registerCampusRoutes,
  registerCheckInRoutes,
  registerCleryRoutes,
  registerContactRoutes,
  registerConversationRoutes,
  registerDeviceRoutes,
  registerDistrictRoutes,
  registerEnrollmentRoutes,
  registerEscalationRoutes,
  registerGuideRoutes,
  registerHelpHistoryRoutes,
  registerHelpPointRoutes,
  registerIncidentRecordRoutes,
  registerIntegrationRoutes,
  registerMapImportRoutes,
  registerMapPointRoutes,
  registerPageRoutes,
  registerRecordRoutes,
  registerResponderRoutes,
  registerRetentionRoutes,
  registerSharingRoutes,
  registerStaffUserRoutes,
  registerTileRoutes,
  registerTimerTrackingRoutes,
  registerTipRoutes,
  registerWalkerRoutes,
  registerWatcherRoutes,
];

/** Checks credentials before the body is read, and sets `request.device` or `request.staffUser`. */
function enforceAccess(app, context) {
  app.decorateRequest('device', null);
  app.decorateRequest('staffUser', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'admin', deviceLoaderName } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    if (access === 'device') {
      request.device = await authenticateDevice(context, getBearerToken(request), deviceLoaderName);
      return;
    }
    request.staffUser = await authenticateStaff(context, request.headers);
    if (access === 'admin' && request.staffUser.role !== 'admin') {
      throw new ApiError(403, 'forbidden', 'This route requires the admin role');
    }
  });
}

export function registerRoutes(app, { context, priorityContext }) {
  enforceAccess(app, priorityContext);
  limitClientRoutes(app);
  limitUnfinishedUploads(app);
  for (const registerGroup of PRIORITY_ROUTES) {
    app.register(async (scope) => registerGroup(scope, priorityContext));
  }
  for (const registerGroup of STANDARD_ROUTES) {
    app.register(async (scope) => registerGroup(scope, context));
  }
}
