import { FriendWalkScreen } from '../../components/FriendWalk/FriendWalkScreen.js';

export const SCREENS = [{ name: 'FriendWalk', component: FriendWalkScreen }];
