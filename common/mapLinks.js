function formatPair({ lat, lng }) {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/** The position is in the fragment, which a browser never sends to the server. */
export function createLocationPageUrl(serverUrl, position) {
  return `${serverUrl}/location#${formatPair(position)}`;
}

/** Returns a link that shows `position` in the maps app of `platform` ('ios' or any other). */
export function createMapsUrl(position, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${formatPair(position)}`
    : `https://www.google.com/maps/search/?api=1&query=${formatPair(position)}`;
}

export function createWalkingDirectionsUrl(position, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${formatPair(position)}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${formatPair(position)}&travelmode=walking`;
}
