import { ChatScreen } from '../../components/Chat/ChatScreen.js';

export const SCREENS = [{ name: 'Chat', component: ChatScreen }];
