import {
  mdiAlert,
  mdiAlertOctagon,
  mdiBroadcast,
  mdiCheckCircle,
  mdiCloseCircle,
  mdiFlask,
  mdiInformation,
  mdiUpdate,
  mdiWhistle,
} from '@mdi/js';

export const SEVERITIES = {
  emergency: { label: 'Emergency', icon: mdiAlertOctagon, tone: 'error' },
  warning: { label: 'Warning', icon: mdiAlert, tone: 'warning' },
  info: { label: 'Information', icon: mdiInformation, tone: 'info' },
};

export const MODES = {
  live: { label: 'Real alert', noun: 'alert', icon: mdiBroadcast, tone: 'error' },
  drill: {
    label: 'Drill',
    noun: 'drill',
    icon: mdiWhistle,
    tone: 'warning',
    description: 'Everyone on the chosen campuses gets it, marked DRILL.',
  },
  test: {
    label: 'Test',
    noun: 'test',
    icon: mdiFlask,
    tone: 'info',
    description: 'It reaches enrolled test phones only. Nobody else is alerted.',
  },
};

export const FOLLOW_UPS = {
  update: { label: 'Update', action: 'Send update', icon: mdiUpdate, tone: 'info' },
  allClear: { label: 'All clear', action: 'Send all clear', icon: mdiCheckCircle, tone: 'success' },
  cancel: {
    label: 'Sent in error',
    action: 'Send correction',
    icon: mdiCloseCircle,
    tone: 'neutral',
  },
};

export const THREAD_STATUSES = {
  active: { label: 'Active', tone: 'info' },
  expired: { label: 'Expired', tone: 'neutral' },
  allClear: FOLLOW_UPS.allClear,
  cancel: FOLLOW_UPS.cancel,
};

export const CLERY_CATEGORIES = {
  emergencyNotification: { label: 'Emergency notification' },
  timelyWarning: { label: 'Timely warning' },
  test: { label: 'Test or drill' },
  general: { label: 'General' },
};

/** A drill or a test never has the icon and color of a real emergency. */
export function getAlertAppearance({ mode, severity }) {
  return mode === 'live' ? SEVERITIES[severity] : MODES[mode];
}

export function describeAudience({ mode, campusIds }, getCampusName) {
  if (mode === 'test') {
    return 'Test phones only';
  }
  return campusIds.length === 0 ? 'All campuses' : campusIds.map(getCampusName).join(', ');
}
