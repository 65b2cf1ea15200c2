import { applyHelpRequest } from './helpQueue.js';
import { refreshQueries } from '../api/refreshQueries.js';

function listStaleKeys({ type, data }) {
  switch (type) {
    case 'directory:changed':
      return [[`/${data.resource}`], [`/staff/${data.resource}`], ['/staff/setup']];
    case 'alert:new':
      return [['/staff/alerts'], ['/staff/setup']];
    case 'message:new':
    case 'read':
    case 'conversation:updated':
      return [['/staff/conversations']];
    case 'tip:updated':
      return [['/staff/tips'], ['/staff/status']];
    case 'walk:state':
      return [['/staff/walks']];
    case 'capDraft:updated':
      return [['/staff/cap-drafts']];
    case 'testDevice:updated':
      return [['/staff/test-devices']];
    case 'helpRequest:state':
      return [['/staff/help-requests', data.id]];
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
