import { mdiPhone, mdiPhoneAlert, mdiPoliceBadge } from '@mdi/js';

export const CONTACT_KIND_STYLES = {
  police: { label: 'Police', icon: mdiPoliceBadge, tone: 'error' },
  emergency: { label: 'Emergency', icon: mdiPhoneAlert, tone: 'error' },
  nonEmergency: { label: 'Non-emergency', icon: mdiPhone, tone: 'primary' },
};
