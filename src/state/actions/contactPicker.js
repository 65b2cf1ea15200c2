import { showToast } from './feedback.js';
import { requestPermission } from './permissions.js';
import { getServices } from '../atoms/services.js';

/** Resolves with a contact that has at least one address, `{name, addresses}`, or with null. */
export async function pickContact(store) {
  const isGranted = await requestPermission(store, 'contacts');
  if (!isGranted) {
    return null;
  }
  try {
    const contact = await getServices(store).contactPicker.pickContact();
    if (contact?.addresses.length === 0) {
      showToast(store, 'recipients.noAddress');
      return null;
    }
    return contact;
  } catch {
    showToast(store, 'recipients.pickerFailed');
    return null;
  }
}
