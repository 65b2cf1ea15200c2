import { HelpProfileScreen } from '../../components/Help/HelpProfileScreen.js';
import { HelpRequestScreen } from '../../components/Help/HelpRequestScreen.js';

export const SCREENS = [
  { name: 'HelpProfile', component: HelpProfileScreen },
  { name: 'HelpRequest', component: HelpRequestScreen },
];
