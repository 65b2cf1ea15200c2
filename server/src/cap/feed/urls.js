export function getFeedUrl(publisher, path, campusIds) {
  const url = new URL(path, publisher.url);
  url.search = new URLSearchParams(campusIds.map((campusId) => ['campus', campusId]));
  return url.href;
}

/** Returns the URL of the public page of the thread of `alert`. */
export function getAlertPageUrl(publisher, alert) {
  return `${publisher.url}/a/${alert.parentId ?? alert.id}`;
}
