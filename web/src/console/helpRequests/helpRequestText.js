import {
  mdiAccountSupervisor,
  mdiCancel,
  mdiMapMarkerMultiple,
  mdiMedicalBag,
  mdiMessageFlash,
  mdiOfficeBuilding,
  mdiPhoneOutgoing,
  mdiTimerAlertOutline,
} from '@mdi/js';
import { ANSWER_LABELS, HELP_REQUEST_KIND_LABELS } from '@quadlight/common/helpTimeline.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { formatCount } from '@quadlight/common/text.js';

import { isRoutineEscort, needsUrgentAttention } from './helpRequestRules.js';

export const HELP_REQUESTS_PATH = '/staff/help-requests';

export const HELP_REQUEST_KIND_STYLES = {
  silent: { label: HELP_REQUEST_KIND_LABELS.silent, icon: mdiMessageFlash },
  timer: { label: HELP_REQUEST_KIND_LABELS.timer, icon: mdiTimerAlertOutline },
  call: { label: HELP_REQUEST_KIND_LABELS.call, icon: mdiPhoneOutgoing },
  escort: { label: HELP_REQUEST_KIND_LABELS.escort, icon: mdiAccountSupervisor },
};

export function hasPosition({ lat }) {
  return Number.isFinite(lat);
}

/** Returns, for example, "Hurt · Hiding · Can’t talk". */
export function describeRequest(helpRequest) {
  const answers = Object.keys(ANSWER_LABELS).filter((name) => helpRequest[name]);
  return [
    ...answers.map((name) => ANSWER_LABELS[name]),
    HELP_REQUEST_KIND_STYLES[helpRequest.kind].label,
  ].join(' · ');
}

export function describeLocation({ proximity, campusId }, getCampusName) {
  return proximity
    ? describeProximity(proximity, { distanceLocale: navigator.language })
    : `No location, phone set to ${getCampusName(campusId)}`;
}

export function getKindTitle(kind) {
  return kind === 'escort' ? 'Escort' : 'Help request';
}

export function getRequestTitle({ kind, name }) {
  const title = getKindTitle(kind);
  return name ? `${title} · ${name}` : title;
}

export function getRequestAppearance(helpRequest) {
  const { state, kind, isHurt } = helpRequest;
  if (state === 'cancelled') {
    return { icon: mdiCancel, tone: 'neutral' };
  }
  const openTone = isRoutineEscort(helpRequest) ? 'warning' : 'error';
  const tone = { open: openTone, acknowledged: 'info', resolved: 'success' }[state];
  return { icon: isHurt ? mdiMedicalBag : HELP_REQUEST_KIND_STYLES[kind].icon, tone };
}

export function getGroupAppearance({ isBuilding, helpRequests }) {
  const isUrgent = helpRequests.some(needsUrgentAttention);
  const icon = isBuilding ? mdiOfficeBuilding : mdiMapMarkerMultiple;
  return { icon, tone: isUrgent ? 'error' : 'info', isUrgent };
}

export function summarizeGroup({ helpRequests }) {
  const counts = {
    hurt: helpRequests.filter(({ isHurt }) => isHurt).length,
    waiting: helpRequests.filter(({ state }) => state === 'open').length,
    cancelled: helpRequests.filter(({ state }) => state === 'cancelled').length,
    'with new messages': helpRequests.filter(({ unreadCount }) => unreadCount > 0).length,
  };
  const phrases = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`);
  return [formatCount(helpRequests.length, 'request'), ...phrases].join(' · ');
}
