import { AboutScreen } from '../../components/Settings/AboutScreen.js';
import { DeleteDataScreen } from '../../components/Settings/DeleteDataScreen.js';
import { PrivacyPolicyScreen } from '../../components/Settings/PrivacyPolicyScreen.js';
import { RecipientFormScreen } from '../../components/Settings/RecipientFormScreen.js';
import { RecipientsScreen } from '../../components/Settings/RecipientsScreen.js';
import { SettingsScreen } from '../../components/Settings/SettingsScreen.js';
import { ImOkScreen } from '../../components/Sharing/ImOkScreen.js';
import { ShareLocationScreen } from '../../components/Sharing/ShareLocationScreen.js';
import { AlarmScreen } from '../../components/Toolbox/AlarmScreen.js';
import { FakeCallScreen } from '../../components/Toolbox/FakeCallScreen.js';
import { FlashlightScreen } from '../../components/Toolbox/FlashlightScreen.js';
import { GuideScreen } from '../../components/Toolbox/GuideScreen.js';
import { GuidesScreen } from '../../components/Toolbox/GuidesScreen.js';
import { IncomingCallScreen } from '../../components/Toolbox/IncomingCallScreen.js';
import { ToolboxScreen } from '../../components/Toolbox/ToolboxScreen.js';

export const SCREENS = [
  { name: 'About', component: AboutScreen },
  { name: 'Alarm', component: AlarmScreen, options: { gestureEnabled: false } },
  { name: 'DeleteData', component: DeleteDataScreen },
  { name: 'FakeCall', component: FakeCallScreen },
  { name: 'Flashlight', component: FlashlightScreen },
  { name: 'Guide', component: GuideScreen },
  { name: 'Guides', component: GuidesScreen },
  { name: 'ImOk', component: ImOkScreen },
  {
    name: 'IncomingCall',
    component: IncomingCallScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
  { name: 'RecipientForm', component: RecipientFormScreen },
  { name: 'Recipients', component: RecipientsScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'ShareLocation', component: ShareLocationScreen },
  { name: 'Toolbox', component: ToolboxScreen },
];
