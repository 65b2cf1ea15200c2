/**
 * What each kind of help request means, highest first.
 *
 * - `isUrgent`: it sounds the siren and pages.
 * - `isQuiet`: the phone makes no sound while it is open.
 * - `isTracked`: the phone keeps sending its position.
 */
export const HELP_KIND_TRAITS = {
  silent: { isUrgent: true, isQuiet: true, isTracked: true },
  timer: { isUrgent: true, isQuiet: true, isTracked: true },
  call: { isUrgent: true, isQuiet: false, isTracked: false },
  escort: { isUrgent: false, isQuiet: false, isTracked: true },
};

export const HELP_KINDS = Object.keys(HELP_KIND_TRAITS);

export const QUIET_HELP_KINDS = HELP_KINDS.filter((kind) => HELP_KIND_TRAITS[kind].isQuiet);

/** Returns the kind that stays when two requests of one device merge. */
export function getHigherHelpKind(firstKind, secondKind) {
  return HELP_KINDS.find((kind) => kind === firstKind || kind === secondKind);
}

export function isUrgentRequest({ kind }) {
  return HELP_KIND_TRAITS[kind].isUrgent;
}
