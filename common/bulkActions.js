// Which help requests a dispatcher may acknowledge or resolve many at a time.
export const BULK_ACTIONS = ['acknowledge', 'resolve'];
export const BULK_ACTION_MAX_COUNT = 5000;

export function isBulkActionDone(action, { acknowledgedAt, closedAt }) {
  return Boolean(closedAt || (action === 'acknowledge' && acknowledgedAt));
}

/** Returns why a request must be handled by itself, 'hurt' or 'unread', or else null. */
export function getBulkExclusion({ isHurt, unreadCount }) {
  if (isHurt) {
    return 'hurt';
  }
  return unreadCount > 0 ? 'unread' : null;
}
