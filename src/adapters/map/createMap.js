import { Platform } from 'react-native';

import { CampusMapView } from './CampusMapView.js';

export function createMap({ serverUrl, hasAndroidMapKey }) {
  // Without a key, Google's map crashes the app as it mounts.
  const isAvailable = Platform.OS !== 'android' || hasAndroidMapKey;

  function MapView(props) {
    return isAvailable ? <CampusMapView {...props} serverUrl={serverUrl} /> : null;
  }

  return { MapView, isAvailable };
}
