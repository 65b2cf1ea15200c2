import { getBulkExclusion, isBulkActionDone } from '@quadlight/common/bulkActions.js';

import { lockHelpRequests, updateToAcknowledged, updateToResolved } from './queries.js';
import { listHelpRequests } from '../queries.js';
import { publishHelpRequests } from '../views.js';

const UPDATES_BY_ACTION = { acknowledge: updateToAcknowledged, resolve: updateToResolved };

/**
 * Acknowledges or resolves `helpRequests`, each the `{id, revision}` on the dispatcher's screen.
 * `hasMoved(helpRequest)` tells whether one has left the place that was chosen. Resolves to
 * `{changedIds, exclusions: [{id, reason}]}`; a request that needs no change is in neither.
 */
export async function storeBulkAction({ clock }, client, staffUser, bulkAction) {
  const { action, helpRequests, hasMoved, outcome, note } = bulkAction;
  const revisionsById = new Map(helpRequests.map(({ id, revision }) => [id, revision]));
  const ids = [...revisionsById.keys()];
  await lockHelpRequests(client, ids);
  const decisions = (await listHelpRequests(client, ids))
    .filter((helpRequest) => !isBulkActionDone(action, helpRequest))
    .map((helpRequest) => {
      const { id, deviceId, revision } = helpRequest;
      const hasChanged = revision !== revisionsById.get(id) || hasMoved(helpRequest);
      const reason = getBulkExclusion(helpRequest) ?? (hasChanged ? 'changed' : null);
      return { id, deviceId, reason };
    });

  const changedRequests = decisions.filter(({ reason }) => !reason);
  const changedIds = changedRequests.map(({ id }) => id);
  const fields = { staffName: staffUser.name, now: clock.getCurrentTime(), outcome, note };
  await UPDATES_BY_ACTION[action](client, changedIds, fields);
  await publishHelpRequests(client, changedRequests);
  const excludedRequests = decisions.filter(({ reason }) => reason);
  return { changedIds, exclusions: excludedRequests.map(({ id, reason }) => ({ id, reason })) };
}
