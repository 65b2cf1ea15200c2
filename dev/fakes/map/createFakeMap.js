import { useEffect, useRef } from 'react';

import { FakeMapView } from './FakeMapView.js';

export function createFakeMap({ serverUrl, network, tileCache }) {
  const mountedPropsRefs = new Set();

  const map = {
    MapView,
    /** False simulates an Android build without a map key. */
    isAvailable: true,

    /** Returns the props of the map that mounted last, or null without one. */
    getShownProps: () => [...mountedPropsRefs].at(-1)?.current ?? null,
    pressMap: (position) => map.getShownProps().onPress(position),
  };

  function getTileUrl({ z, x, y }) {
    const isStored = (tile) => tile[0] === z && tile[1] === x && tile[2] === y;
    const isReachable = network.isOnline() || tileCache.storedManifest?.tiles.some(isStored);
    return isReachable ? `${serverUrl}/tiles/${z}/${x}/${y}.png` : null;
  }

  function MapView(props) {
    const propsRef = useRef(props);
    useEffect(() => {
      propsRef.current = props;
    });
    useEffect(() => {
      mountedPropsRefs.add(propsRef);
      return () => mountedPropsRefs.delete(propsRef);
    }, []);
    return <FakeMapView {...props} getTileUrl={getTileUrl} />;
  }

  return map;
}
