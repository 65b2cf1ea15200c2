import { trackingFeature } from '../../state/features/tracking.js';

export const FEATURES = [trackingFeature];
