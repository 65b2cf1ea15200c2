import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { circleMarker, geoJSON } from 'leaflet';

import { FitToContent } from '../../../ui/map/FitToContent.jsx';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';
import { useLayer } from '../../../ui/map/mapContext.js';

const FEATURE_STYLE = {
  color: BRAND_COLORS.blue,
  weight: 2,
  fillColor: BRAND_COLORS.gold,
  fillOpacity: 0.8,
};

function toGeoJsonFeature({ name, geometry }) {
  return { type: 'Feature', geometry, properties: { name } };
}

function createFeatureLayer(features) {
  return geoJSON(features.map(toGeoJsonFeature), {
    style: FEATURE_STYLE,
    pointToLayer: (_, position) => circleMarker(position, { radius: 6 }),
    onEachFeature: ({ properties: { name } }, layer) => name && bindTextTooltip(layer, name),
  });
}

/** Draws the `features` of a dry run once, at mount. Change its `key` to draw other features. */
export function PreviewLayer({ features }) {
  useLayer(() => createFeatureLayer(features));
  return <FitToContent positions={features} />;
}
