import { AlertsLayout } from './alerts/AlertsLayout.jsx';
import { CapDraftPage } from './alerts/capDrafts/CapDraftPage.jsx';
import { NewAlertPage } from './alerts/composer/NewAlertPage.jsx';
import { AlertPage } from './alerts/sent/AlertPage.jsx';
import { SentAlertsPage } from './alerts/sent/SentAlertsPage.jsx';
import { TemplatesPage } from './alerts/templates/TemplatesPage.jsx';
import { TestPhonesPage } from './alerts/testPhones/TestPhonesPage.jsx';
import { ChatsPage } from './chats/ChatsPage.jsx';
import { DashboardPage } from './dashboard/DashboardPage.jsx';
import { PastRequestsPage } from './helpRequests/PastRequestsPage.jsx';
import { TimelinePage } from './helpRequests/TimelinePage.jsx';
import { TipsPage } from './tips/TipsPage.jsx';
import { WalksPage } from './walks/WalksPage.jsx';

export const DISPATCHER_ROUTES = [
  { index: true, Component: DashboardPage },
  {
    path: 'alerts',
    Component: AlertsLayout,
    children: [
      { index: true, Component: SentAlertsPage },
      { path: 'templates', Component: TemplatesPage },
      { path: 'test-phones', Component: TestPhonesPage },
    ],
  },
  { path: 'alerts/new', Component: NewAlertPage },
  { path: 'alerts/drafts/:draftId', Component: CapDraftPage },
  { path: 'alerts/:alertId', Component: AlertPage },
  { path: 'tips/:tipId?', Component: TipsPage },
  { path: 'chats/:conversationId?', Component: ChatsPage },
  { path: 'walks/:walkId?', Component: WalksPage },
  { path: 'help-requests', Component: PastRequestsPage },
  { path: 'help-requests/:helpRequestId', Component: TimelinePage },
];
