import { chatFeature } from '../../state/features/chat.js';
import { conversationsFeature } from '../../state/features/conversations.js';

export const FEATURES = [chatFeature, conversationsFeature];
