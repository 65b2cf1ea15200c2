import { mdiHeartFlash, mdiOfficeBuilding, mdiPhoneAlert, mdiPoliceBadge } from '@mdi/js';
import { BRAND_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';

export const MAP_POINT_STYLES = {
  building: {
    label: 'Building',
    icon: mdiOfficeBuilding,
    tone: 'neutral',
    color: LIGHT_COLORS.secondaryText,
  },
  emergencyPhone: {
    label: 'Emergency phone',
    icon: mdiPhoneAlert,
    tone: 'info',
    color: BRAND_COLORS.blue,
  },
  aed: { label: 'AED', icon: mdiHeartFlash, tone: 'error', color: BRAND_COLORS.red },
  policeOffice: {
    label: 'Police office',
    icon: mdiPoliceBadge,
    tone: 'primary',
    color: BRAND_COLORS.navy,
  },
};
