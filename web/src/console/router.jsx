import { createBrowserRouter, Navigate, Outlet } from 'react-router';

import { ADMIN_PAGES, SETUP_PAGE } from './admin/pages.js';
import { AlarmProvider } from './alarm/AlarmProvider.jsx';
import { AlertsLayout } from './alerts/AlertsLayout.jsx';
import { CapDraftPage } from './alerts/capDrafts/CapDraftPage.jsx';
import { NewAlertPage } from './alerts/composer/NewAlertPage.jsx';
import { ScheduledAlertPage } from './alerts/scheduled/ScheduledAlertPage.jsx';
import { ScheduledAlertsPage } from './alerts/scheduled/ScheduledAlertsPage.jsx';
import { AlertPage } from './alerts/sent/AlertPage.jsx';
import { SentAlertsPage } from './alerts/sent/SentAlertsPage.jsx';
import { TemplatesPage } from './alerts/templates/TemplatesPage.jsx';
import { TestPhonesPage } from './alerts/testPhones/TestPhonesPage.jsx';
import { ChatsPage } from './chats/ChatsPage.jsx';
import { ReplyOutboxProvider } from './chats/thread/ReplyOutbox.jsx';
import { DashboardPage } from './dashboard/DashboardPage.jsx';
import { TimelinePage } from './helpRequests/TimelinePage.jsx';
import { AfterActionPage } from './incidents/AfterActionPage.jsx';
import { IncidentListPage } from './incidents/IncidentListPage.jsx';
import { IncidentPage } from './incidents/IncidentPage.jsx';
import { SocketProvider } from './live/SocketProvider.jsx';
import { PrintoutPage } from './records/PrintoutPage.jsx';
import { RecordPage } from './records/RecordPage.jsx';
import { RecordsPage } from './records/RecordsPage.jsx';
import { SessionGate, useStaffUser } from './session/SessionGate.jsx';
import { NotFoundPage, RenderErrorPage } from './shell/ErrorPages.jsx';
import { LazyOutlet } from './shell/LazyOutlet.jsx';
import { Shell } from './shell/Shell.jsx';
import { TipsPage } from './tips/TipsPage.jsx';
import { WalksPage } from './walks/WalksPage.jsx';
import { createLazyComponent } from '../ui/createLazyComponent.js';

const ACCOUNT_PAGES = [
  {
    path: 'forgot-password',
    Component: createLazyComponent(
      () => import('./account/ForgotPasswordPage.jsx'),
      'ForgotPasswordPage'
    ),
  },
  {
    path: 'account-setup',
    Component: createLazyComponent(
      () => import('./account/AccountSetupPage.jsx'),
      'AccountSetupPage'
    ),
  },
];

const DISPATCHER_ROUTES = [
  { index: true, Component: DashboardPage },
  { path: 'incidents', element: <IncidentListPage shouldOpenCurrent /> },
  { path: 'incidents/all', Component: IncidentListPage },
  { path: 'incidents/:alertId', Component: IncidentPage },
  { path: 'incidents/:alertId/record', Component: AfterActionPage },
  {
    path: 'alerts',
    Component: AlertsLayout,
    children: [
      { index: true, Component: SentAlertsPage },
      { path: 'scheduled', Component: ScheduledAlertsPage },
      { path: 'templates', Component: TemplatesPage },
      { path: 'test-phones', Component: TestPhonesPage },
    ],
  },
  { path: 'alerts/new', Component: NewAlertPage },
  { path: 'alerts/drafts/:draftId', Component: CapDraftPage },
  { path: 'alerts/scheduled/:alertId', Component: ScheduledAlertPage },
  { path: 'alerts/:alertId', Component: AlertPage },
  { path: 'tips/:tipId?', Component: TipsPage },
  { path: 'chats/:conversationId?', Component: ChatsPage },
  { path: 'walks/:walkId?', Component: WalksPage },
  { path: 'help-requests', element: <Navigate to="/records" replace /> },
  { path: 'help-requests/:helpRequestId', Component: TimelinePage },
  { path: 'records', Component: RecordsPage },
  { path: 'records/print', Component: PrintoutPage },
  { path: 'records/:recordId', Component: RecordPage },
];

function SignedInLayout() {
  return (
    <SessionGate>
      <SocketProvider>
        <AlarmProvider>
          <ReplyOutboxProvider>
            <Shell />
          </ReplyOutboxProvider>
        </AlarmProvider>
      </SocketProvider>
    </SessionGate>
  );
}

function AdminLayout() {
  return useStaffUser().role === 'admin' ? <Outlet /> : <NotFoundPage />;
}

function createRoutes(pages) {
  return pages.map(({ path, Component }) => ({ path: `${path}/*`, Component }));
}

// This error boundary is inside Shell, so that AlarmBanner stays mounted when a page throws.
const signedInPagesRoute = {
  ErrorBoundary: RenderErrorPage,
  children: [
    ...DISPATCHER_ROUTES,
    { Component: AdminLayout, children: createRoutes([SETUP_PAGE, ...ADMIN_PAGES]) },
    { path: '*', Component: NotFoundPage },
  ],
};

export const router = createBrowserRouter(
  [
    {
      Component: LazyOutlet,
      ErrorBoundary: RenderErrorPage,
      children: [
        ...createRoutes(ACCOUNT_PAGES),
        { Component: SignedInLayout, children: [signedInPagesRoute] },
      ],
    },
  ],
  { basename: '/console' }
);
