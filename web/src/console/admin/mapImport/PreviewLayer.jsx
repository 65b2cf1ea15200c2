import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { circleMarker } from 'leaflet';
import { GeoJSON } from 'react-leaflet';

import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';

const FEATURE_STYLE = {
  color: BRAND_COLORS.blue,
  weight: 2,
  fillColor: BRAND_COLORS.gold,
  fillOpacity: 0.8,
};

function toGeoJsonFeature({ name, geometry }) {
  return { type: 'Feature', geometry, properties: { name } };
}

/** Draws the `features` of a dry run. Other features need a new `key`. */
export function PreviewLayer({ features }) {
  return (
    <>
      <FitToContent positions={features} />
      <GeoJSON
        data={features.map(toGeoJsonFeature)}
        style={FEATURE_STYLE}
        pointToLayer={(_, position) => circleMarker(position, { radius: 6 })}
        onEachFeature={({ properties: { name } }, layer) => name && bindTextTooltip(layer, name)}
      />
    </>
  );
}
