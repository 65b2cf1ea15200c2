import { helpFeature } from '../../state/features/help.js';
import { quietFeature } from '../../state/features/quiet.js';

export const FEATURES = [helpFeature, quietFeature];
