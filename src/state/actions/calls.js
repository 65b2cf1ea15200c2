import { callPromptAtom } from '../atoms/calls.js';
import { getServices } from '../atoms/services.js';
import { policeContactAtom } from '../selectors/contacts.js';

/** Opens the confirm sheet for `contact`, which is `{name, phone, kind, description?}`. */
export function confirmCall(store, contact) {
  store.set(callPromptAtom, { step: 'confirm', contact });
}

export function startPoliceCountdown(store) {
  store.set(callPromptAtom, { step: 'countdown', contact: store.get(policeContactAtom) });
}

export function closeCallPrompt(store) {
  store.set(callPromptAtom, null);
}

/** Opens the dialer. If it does not open, as on a tablet, the number is shown instead. */
export async function dialContact(store, contact) {
  closeCallPrompt(store);
  const isDialerOpen = await getServices(store).dialer.dialNumber(contact.phone);
  if (!isDialerOpen) {
    store.set(callPromptAtom, { step: 'noDialer', contact });
  }
}
