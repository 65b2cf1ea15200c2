import { trackingFeature } from '../../state/features/tracking.js';
import { walksFeature } from '../../state/features/walks.js';

export const FEATURES = [trackingFeature, walksFeature];
