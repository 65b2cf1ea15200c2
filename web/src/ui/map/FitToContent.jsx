import { mdiCrosshairsGps } from '@mdi/js';
import { DomEvent, latLngBounds } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useMap, useMapListener } from './mapContext.js';
import { Icon } from '../Icon.jsx';

// The zoom buttons reach 64 px from the right edge, and a marker extends around its position.
const MIN_RIGHT_PADDING_PX = 96;

function stopClickPropagation(element) {
  if (element) {
    DomEvent.disableClickPropagation(element);
  }
}

/**
 * Keeps `positions` in view until the user moves the map, and then offers a button that resumes.
 * A new `key` also resumes. `topInsetPx` is the height of whatever covers the top of the map.
 */
export function FitToContent({
  positions,
  maxZoom = 18,
  paddingPx = 48,
  topInsetPx = 0,
  label = 'Recenter map',
}) {
  const map = useMap();
  const [isFollowing, setIsFollowing] = useState(true);
  const isFittingRef = useRef(false);
  const bounds = latLngBounds(positions);
  const boundsKey = bounds.isValid() ? bounds.toBBoxString() : null;

  function fitBounds() {
    if (isFollowing && boundsKey) {
      // Without animation, `movestart` fires synchronously, while `isFittingRef` is still true.
      isFittingRef.current = true;
      map.fitBounds(bounds, {
        maxZoom,
        paddingTopLeft: [paddingPx, paddingPx + topInsetPx],
        paddingBottomRight: [Math.max(paddingPx, MIN_RIGHT_PADDING_PX), paddingPx],
        animate: false,
      });
      isFittingRef.current = false;
    }
  }

  useMapListener('movestart', () => !isFittingRef.current && setIsFollowing(false));
  useMapListener('resize', fitBounds);
  const handleContentChange = useEffectEvent(fitBounds);
  useEffect(() => handleContentChange(), [boundsKey, isFollowing, topInsetPx]);

  if (isFollowing || !boundsKey) {
    return null;
  }
  return (
    <button
      ref={stopClickPropagation}
      type="button"
      className="recenter-button"
      title={label}
      aria-label={label}
      onClick={() => setIsFollowing(true)}>
      <Icon path={mdiCrosshairsGps} />
    </button>
  );
}
