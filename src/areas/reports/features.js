import { chatFeature } from '../../state/features/chat.js';
import { conversationsFeature } from '../../state/features/conversations.js';
import { tipsFeature } from '../../state/features/tips.js';

export const FEATURES = [chatFeature, conversationsFeature, tipsFeature];
