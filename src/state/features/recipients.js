import { restoreRecipients, uploadRecipient } from '../actions/recipients.js';

export const recipientsFeature = {
  onResync: restoreRecipients,
  outboxTypes: { recipient: { send: (store, entry) => uploadRecipient(store, entry.subject) } },
};
