import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { Circle } from 'react-native-maps';

import { ImageMarker } from './ImageMarker.js';
import { toCoordinate } from './coordinates.js';

const ACCURACY_COLOR = `${BRAND_COLORS.blue}26`;

export function PositionDot({ position }) {
  return (
    <>
      {position.accuracyM > 0 && (
        <Circle
          center={toCoordinate(position)}
          radius={position.accuracyM}
          fillColor={ACCURACY_COLOR}
          strokeColor={ACCURACY_COLOR}
        />
      )}
      <ImageMarker kind="position" lat={position.lat} lng={position.lng} />
    </>
  );
}
