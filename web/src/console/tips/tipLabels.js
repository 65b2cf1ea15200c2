import { mdiAccountAlert, mdiAlert, mdiBagPersonalOff, mdiEye, mdiMessageAlert } from '@mdi/js';

export const TIPS_PATH = '/staff/tips';

export const TIP_CATEGORIES = {
  suspicious: { label: 'Suspicious activity', icon: mdiEye },
  theft: { label: 'Theft', icon: mdiBagPersonalOff },
  harassment: { label: 'Harassment', icon: mdiAccountAlert },
  hazard: { label: 'Hazard', icon: mdiAlert },
  other: { label: 'Other', icon: mdiMessageAlert },
};

export const TIP_STATUSES = {
  received: { label: 'New', tone: 'warning' },
  reviewing: { label: 'Reviewing', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};
