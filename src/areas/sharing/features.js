import { deletionFeature } from '../../state/features/deletion.js';
import { recipientsFeature } from '../../state/features/recipients.js';
import { sharesFeature } from '../../state/features/shares.js';
import { toolsFeature } from '../../state/features/tools.js';

export const FEATURES = [deletionFeature, recipientsFeature, sharesFeature, toolsFeature];
