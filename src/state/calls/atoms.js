import { atom } from 'jotai';

/** `{step, contact}` with a step of 'confirm', 'countdown' or 'noDialer'; or null. */
export const callPromptAtom = atom(null);
