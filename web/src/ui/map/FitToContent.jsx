import { mdiCrosshairsGps } from '@mdi/js';
import { DomEvent, latLngBounds } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMapEvents } from 'react-leaflet';

import { Icon } from '../Icon.jsx';

const PADDING_PX = 48;

function isolateFromMap(element) {
  if (element) {
    DomEvent.disableClickPropagation(element);
  }
}

/**
 * Keeps `positions` in view until the user moves the map, and then offers a button that resumes.
 * A new `key` also resumes. `topInsetPx` is the height of whatever covers the top of the map.
 */
export function FitToContent({ positions, maxZoom = 18, topInsetPx = 0, label = 'Recenter map' }) {
  const [isFollowing, setIsFollowing] = useState(true);
  const isFittingRef = useRef(false);
  const bounds = latLngBounds(positions);
  const boundsKey = bounds.isValid() ? bounds.toBBoxString() : null;

  const map = useMapEvents({
    movestart: () => !isFittingRef.current && setIsFollowing(false),
    resize: ({ target }) => fitBounds(target),
  });

  function fitBounds(targetMap) {
    if (isFollowing && boundsKey) {
      // Without animation the move is synchronous, so the flag tells it from the user's moves.
      isFittingRef.current = true;
      targetMap.fitBounds(bounds, {
        maxZoom,
        paddingTopLeft: [PADDING_PX, PADDING_PX + topInsetPx],
        paddingBottomRight: [PADDING_PX, PADDING_PX],
        animate: false,
      });
      isFittingRef.current = false;
    }
  }

  const handleContentChange = useEffectEvent(() => fitBounds(map));
  useEffect(() => handleContentChange(), [boundsKey, isFollowing, topInsetPx]);

  if (isFollowing || !boundsKey) {
    return null;
  }
  return (
    <button
      ref={isolateFromMap}
      type="button"
      className="recenter-button"
      title={label}
      aria-label={label}
      onClick={() => setIsFollowing(true)}>
      <Icon path={mdiCrosshairsGps} />
    </button>
  );
}
