import { memo } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './coordinates.js';
import { getMarkerImage, getMarkerZIndex } from './markerImages.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const ImageMarker = memo(function ImageMarker({ id, kind, lat, lng, label, isSelected }) {
  return (
    <Marker
      identifier={id}
      coordinate={toCoordinate({ lat, lng })}
      image={getMarkerImage(kind, isSelected)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(kind, isSelected)}
      accessibilityLabel={label}
      tracksViewChanges={false}
    />
  );
});
