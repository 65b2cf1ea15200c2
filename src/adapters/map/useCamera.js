import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { toCoordinate, toPosition } from './coordinates.js';
import { getFittingCamera, getWorldSize } from './viewport.js';

// Apple's map has no zoom level, so a camera becomes a region. Its `latitudeDelta` is small, so
// that `longitudeDelta` alone sets the scale.
function toRegion(camera, size) {
  const longitudeDelta = (360 * size.width) / getWorldSize(camera.zoom);
  return { ...toCoordinate(camera), longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function toCamera(region, size) {
  const zoom = Math.log2((360 * size.width) / (region.longitudeDelta * getWorldSize(0)));
  return { ...toPosition(region), zoom };
}

/** Gives `ref` the camera methods. Returns the current view, and the props that keep it current. */
export function useCamera(ref, { initialCamera, padding }) {
  const mapRef = useRef(null);
  const pendingCameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState(useWindowDimensions());
  const [camera, setCamera] = useState(initialCamera);
  const [initialRegion] = useState(() => toRegion(initialCamera, size));

  // Android ignores a camera change until its map is ready.
  function animateCamera(nextCamera) {
    if (isReady) {
      mapRef.current.animateToRegion(toRegion(nextCamera, size));
    } else {
      pendingCameraRef.current = nextCamera;
    }
  }

  const applyPendingCamera = useEffectEvent(() => animateCamera(pendingCameraRef.current));
  useEffect(() => {
    if (isReady && pendingCameraRef.current) {
      applyPendingCamera();
    }
  }, [isReady]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng, zoom = camera.zoom }) => animateCamera({ lat, lng, zoom }),
    fitPositions: (positions) => animateCamera(getFittingCamera(positions, { size, padding })),
  }));

  const cameraProps = {
    ref: mapRef,
    initialRegion,
    // Android throws if the padding changes after the layout but before its map is ready.
    mapPadding: isReady ? padding : undefined,
    onMapReady: () => setIsReady(true),
    onLayout: (event) => setSize(event.nativeEvent.layout),
    onRegionChangeComplete: (region) => setCamera(toCamera(region, size)),
  };
  return { camera, size, cameraProps };
}
