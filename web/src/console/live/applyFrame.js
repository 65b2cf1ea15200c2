import { applyHelpRequest } from './helpQueue.js';
import { refreshQueries } from '../api/refreshQueries.js';

// An empty parameter object matches every list at `path`, and no other record.
function listRecordKeys(path, id) {
  return [
    [path, {}],
    [path, id],
  ];
}

function listStaleKeys({ type, data }) {
  switch (type) {
    case 'directory:changed':
      return [[`/${data.resource}`], [`/staff/${data.resource}`], ['/staff/setup']];
    case 'alert:new':
      return [['/staff/alerts'], ['/staff/setup']];
    case 'message:new':
    case 'read':
      return listRecordKeys('/staff/conversations', data.conversationId);
    case 'conversation:updated':
      return listRecordKeys('/staff/conversations', data.id);
    case 'tip:updated':
      return [...listRecordKeys('/staff/tips', data.id), ['/staff/status']];
    case 'walk:state':
      return [['/staff/walks']];
    case 'capDraft:updated':
      return [['/staff/cap-drafts']];
    case 'testDevice:updated':
      return [['/staff/test-devices']];
    case 'helpRequest:state':
      return data.closedAt
        ? listRecordKeys('/staff/help-requests', data.id)
        : [['/staff/help-requests', data.id]];
    default:
      return [];
  }
}

/** Brings the query cache up to date with a socket frame. */
export function applyFrame(frame) {
  if (frame.type === 'helpRequest:state') {
    applyHelpRequest(frame.data);
  }
  listStaleKeys(frame).forEach((queryKey) => refreshQueries(queryKey));
}
