import { BRAND_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';
import { Circle, CircleMarker } from 'react-leaflet';

/** A person's `position`, with a circle of its `accuracyM` when known. It is gray if `isStale`. */
export function PositionDot({ position: { lat, lng, accuracyM }, isStale = false }) {
  const center = { lat, lng };
  const fillColor = isStale ? LIGHT_COLORS.outline : BRAND_COLORS.blue;
  return (
    <>
      {accuracyM > 0 && (
        <Circle
          center={center}
          radius={accuracyM}
          interactive={false}
          className="accuracy-circle"
          pathOptions={{ stroke: false, fillColor, fillOpacity: 0.2 }}
        />
      )}
      <CircleMarker
        center={center}
        radius={9}
        interactive={false}
        // This pane is above paths and markers, whichever was added last.
        pane="tooltipPane"
        className="position-dot"
        pathOptions={{ color: BRAND_COLORS.white, weight: 3, fillColor, fillOpacity: 1 }}
      />
    </>
  );
}
