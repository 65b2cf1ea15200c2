import { helpProfileSchema } from '@quadlight/common/schemas/helpRequests.js';

import { helpProfileAtom } from '../atoms/help.js';
import { saveStoredValue } from '../core/storedAtoms.js';

/** Saves only the valid fields of `values`, because an invalid one would get a request refused. */
export function saveHelpProfile(store, values) {
  const validEntries = Object.entries(values).flatMap(([field, value]) => {
    const { success, data } = helpProfileSchema.shape[field].safeParse(value);
    return success ? [[field, data]] : [];
  });
  return saveStoredValue(store, helpProfileAtom, (profile) => ({
    ...profile,
    ...Object.fromEntries(validEntries),
  }));
}
