import { SCREENS as HELP_SCREENS } from './areas/help/screens.js';
import { SCREENS as REPORTS_SCREENS } from './areas/reports/screens.js';
import { SCREENS as SHARING_SCREENS } from './areas/sharing/screens.js';
import { SCREENS as WALK_SCREENS } from './areas/walk/screens.js';
import { AlertDetailScreen } from './components/Alerts/AlertDetailScreen.js';
import { NotificationHistoryScreen } from './components/Alerts/NotificationHistoryScreen.js';
import { CampusMapScreen } from './components/CampusMap/CampusMapScreen.js';
import { EmergencyOptionsScreen } from './components/Emergency/EmergencyOptionsScreen.js';
import { HomeScreen } from './components/Home/HomeScreen.js';

/** The screens after onboarding, as the props of a Stack.Screen. */
export const SCREENS = [
  { name: 'Home', component: HomeScreen },
  { name: 'AlertDetail', component: AlertDetailScreen },
  { name: 'CampusMap', component: CampusMapScreen },
  { name: 'EmergencyOptions', component: EmergencyOptionsScreen },
  { name: 'NotificationHistory', component: NotificationHistoryScreen },
  ...HELP_SCREENS,
  ...REPORTS_SCREENS,
  ...SHARING_SCREENS,
  ...WALK_SCREENS,
];
