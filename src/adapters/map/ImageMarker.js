import { memo } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './coordinates.js';
import { getMarkerImage } from './markerImages.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { building: 1, other: 2, position: 3, selected: 4 };

export const ImageMarker = memo(function ImageMarker({ id, kind, lat, lng, label, isSelected }) {
  return (
    <Marker
      identifier={id}
      coordinate={toCoordinate({ lat, lng })}
      image={getMarkerImage(kind, isSelected)}
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEXES[isSelected ? 'selected' : kind] ?? Z_INDEXES.other}
      accessibilityLabel={label}
      tracksViewChanges={false}
    />
  );
});
