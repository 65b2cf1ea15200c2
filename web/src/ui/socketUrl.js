/** Returns the URL of the socket on this page's server, with `parameters` as its query. */
export function getSocketUrl(parameters = {}) {
  const url = new URL('/ws', window.location.origin);
  url.protocol = url.protocol.replace('http', 'ws');
  url.search = new URLSearchParams(parameters);
  return url.href;
}
