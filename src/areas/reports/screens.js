import { ChatScreen } from '../../components/Chat/ChatScreen.js';
import { MyTipsScreen } from '../../components/Tips/MyTipsScreen.js';
import { ReportTipScreen } from '../../components/Tips/ReportTipScreen.js';
import { TipConfirmationScreen } from '../../components/Tips/TipConfirmationScreen.js';
import { TipPinScreen } from '../../components/Tips/TipPinScreen.js';

export const SCREENS = [
  { name: 'Chat', component: ChatScreen },
  { name: 'MyTips', component: MyTipsScreen },
  { name: 'ReportTip', component: ReportTipScreen },
  { name: 'TipConfirmation', component: TipConfirmationScreen },
  { name: 'TipPin', component: TipPinScreen },
];
