import { AlertDetailScreen } from './components/Alerts/AlertDetailScreen.js';
import { AlertMapScreen } from './components/Alerts/AlertMap.js';
import { NotificationHistoryScreen } from './components/Alerts/NotificationHistoryScreen.js';
import { CampusMapScreen } from './components/CampusMap/CampusMapScreen.js';
import { ChatScreen } from './components/Chat/ChatScreen.js';
import { EmergencyOptionsScreen } from './components/Emergency/EmergencyOptionsScreen.js';
import { EscortPlaceScreen } from './components/Escort/EscortPlaceScreen.js';
import { EscortScreen } from './components/Escort/EscortScreen.js';
import { FriendWalkScreen } from './components/FriendWalk/FriendWalkScreen.js';
import { HelpProfileScreen } from './components/Help/HelpProfileScreen.js';
import { HelpRequestScreen } from './components/Help/HelpRequestScreen.js';
import { HomeScreen } from './components/Home/HomeScreen.js';
import { CheckInScreen } from './components/RollCall/CheckInScreen.js';
import { ParkingSpotScreen } from './components/SafetyTimer/ParkingSpotScreen.js';
import { SafetyTimerScreen } from './components/SafetyTimer/SafetyTimerScreen.js';
import { TimerPlaceScreen } from './components/SafetyTimer/TimerPlaceScreen.js';
import { AboutScreen } from './components/Settings/AboutScreen.js';
import { DeleteDataScreen } from './components/Settings/DeleteDataScreen.js';
import { PrivacyPolicyScreen } from './components/Settings/PrivacyPolicyScreen.js';
import { RecipientFormScreen } from './components/Settings/RecipientFormScreen.js';
import { RecipientsScreen } from './components/Settings/RecipientsScreen.js';
import { SettingsScreen } from './components/Settings/SettingsScreen.js';
import { ImOkScreen } from './components/Sharing/ImOkScreen.js';
import { ShareLocationScreen } from './components/Sharing/ShareLocationScreen.js';
import { MyTipsScreen } from './components/Tips/MyTipsScreen.js';
import { ReportTipScreen } from './components/Tips/ReportTipScreen.js';
import { TipConfirmationScreen } from './components/Tips/TipConfirmationScreen.js';
import { TipPinScreen } from './components/Tips/TipPinScreen.js';
import { AlarmScreen } from './components/Toolbox/AlarmScreen.js';
import { FakeCallScreen } from './components/Toolbox/FakeCallScreen.js';
import { FlashlightScreen } from './components/Toolbox/FlashlightScreen.js';
import { GuideScreen } from './components/Toolbox/GuideScreen.js';
import { GuidesScreen } from './components/Toolbox/GuidesScreen.js';
import { IncomingCallScreen } from './components/Toolbox/IncomingCallScreen.js';
import { ToolboxScreen } from './components/Toolbox/ToolboxScreen.js';

/** The screens after onboarding, as the props of a Stack.Screen. */
export const SCREENS = [
  { name: 'Home', component: HomeScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Alarm', component: AlarmScreen, options: { gestureEnabled: false } },
  { name: 'AlertDetail', component: AlertDetailScreen },
  { name: 'AlertMap', component: AlertMapScreen },
  { name: 'CampusMap', component: CampusMapScreen },
  { name: 'Chat', component: ChatScreen },
  { name: 'CheckIn', component: CheckInScreen, options: { animation: 'fade' } },
  { name: 'DeleteData', component: DeleteDataScreen },
  { name: 'EmergencyOptions', component: EmergencyOptionsScreen },
  { name: 'Escort', component: EscortScreen },
  { name: 'EscortPlace', component: EscortPlaceScreen },
  { name: 'FakeCall', component: FakeCallScreen },
  { name: 'Flashlight', component: FlashlightScreen },
  { name: 'FriendWalk', component: FriendWalkScreen },
  { name: 'Guide', component: GuideScreen },
  { name: 'Guides', component: GuidesScreen },
  { name: 'HelpProfile', component: HelpProfileScreen },
  { name: 'HelpRequest', component: HelpRequestScreen },
  { name: 'ImOk', component: ImOkScreen },
  {
    name: 'IncomingCall',
    component: IncomingCallScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'MyTips', component: MyTipsScreen },
  { name: 'NotificationHistory', component: NotificationHistoryScreen },
  { name: 'ParkingSpot', component: ParkingSpotScreen },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
  { name: 'RecipientForm', component: RecipientFormScreen },
  { name: 'Recipients', component: RecipientsScreen },
  { name: 'ReportTip', component: ReportTipScreen },
  { name: 'SafetyTimer', component: SafetyTimerScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'ShareLocation', component: ShareLocationScreen },
  { name: 'TimerPlace', component: TimerPlaceScreen },
  { name: 'TipConfirmation', component: TipConfirmationScreen },
  { name: 'TipPin', component: TipPinScreen },
  { name: 'Toolbox', component: ToolboxScreen },
];
