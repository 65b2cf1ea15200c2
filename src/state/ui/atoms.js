import { atom } from 'jotai';

/** `{textKey, values}`, or null. */
export const toastAtom = atom(null);

/** Whether the focused screen shows toasts in its own layout. */
export const hasInlineToastAtom = atom(false);

export const openModalCountAtom = atom(0);

/** The `{name, params}` of a screen that an action asked the navigator to open, or null. */
export const requestedRouteAtom = atom(null);
