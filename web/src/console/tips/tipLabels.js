import { mdiAccountAlert, mdiAlert, mdiBagPersonalOff, mdiEye, mdiMessageAlert } from '@mdi/js';
import { TIP_CATEGORY_LABELS, TIP_STATUS_LABELS } from '@quadlight/common/records.js';

export const TIPS_PATH = '/staff/tips';

export const TIP_CATEGORIES = {
  suspicious: { label: TIP_CATEGORY_LABELS.suspicious, icon: mdiEye },
  theft: { label: TIP_CATEGORY_LABELS.theft, icon: mdiBagPersonalOff },
  harassment: { label: TIP_CATEGORY_LABELS.harassment, icon: mdiAccountAlert },
  hazard: { label: TIP_CATEGORY_LABELS.hazard, icon: mdiAlert },
  other: { label: TIP_CATEGORY_LABELS.other, icon: mdiMessageAlert },
};

export const TIP_STATUSES = {
  received: { label: TIP_STATUS_LABELS.received, tone: 'warning' },
  reviewing: { label: TIP_STATUS_LABELS.reviewing, tone: 'info' },
  closed: { label: TIP_STATUS_LABELS.closed, tone: 'neutral' },
};
