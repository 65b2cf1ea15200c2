/**
 * Marks a response that the server sent from memory because its database did not answer. The value
 * is the ISO 8601 time at which the content was last known to be current.
 */
export const STALE_SINCE_HEADER = 'quadlight-stale-since';
