import { recipientsFeature } from '../../state/features/recipients.js';

export const FEATURES = [recipientsFeature];
