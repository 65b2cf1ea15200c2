import { mdiCancel, mdiMedicalBag, mdiMessageFlash, mdiPhoneOutgoing } from '@mdi/js';

import { describeProximity } from '../../ui/proximityText.js';

export const HELP_REQUESTS_PATH = '/staff/help-requests';

// The app knows that it opened the dialer, and not whether a call was placed.
export const KINDS = {
  silent: { label: 'Can’t talk', icon: mdiMessageFlash },
  call: { label: 'Opened the dialer', icon: mdiPhoneOutgoing },
};

export const ANSWER_LABELS = { isHurt: 'Hurt', isHiding: 'Hiding', isFollowed: 'Being followed' };

export function hasPosition({ lat }) {
  return Number.isFinite(lat);
}

/** Returns, for example, "Hurt · Hiding · Can’t talk". */
export function describeRequest(helpRequest) {
  const answers = Object.keys(ANSWER_LABELS).filter((name) => helpRequest[name]);
  return [...answers.map((name) => ANSWER_LABELS[name]), KINDS[helpRequest.kind].label].join(' · ');
}

export function describeLocation({ proximity, campusId }, getCampusName) {
  return proximity
    ? describeProximity(proximity)
    : `No location, phone set to ${getCampusName(campusId)}`;
}

export function getRequestAppearance({ state, kind, isHurt }) {
  if (state === 'cancelled') {
    return { icon: mdiCancel, tone: 'neutral' };
  }
  const tone = { open: 'error', acknowledged: 'info', resolved: 'success' }[state];
  return { icon: isHurt ? mdiMedicalBag : KINDS[kind].icon, tone };
}
