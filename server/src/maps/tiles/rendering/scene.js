import RBush from 'rbush';

import { padBounds } from './bounds.js';
import { addGroundOpacity } from './ground.js';
import { createLabelCandidates, layOutLabels } from './labels.js';
import { getTileBounds, getWorldSizePx, getWorldUnitsPerMeter } from './mercator.js';
import { createShapes } from './shapes.js';
import { EDGE_WIDTH_PX, LINE_WIDTHS, MARKER_RADIUS_PX } from './style.js';

/** A stroke or a marker reaches into a tile from a shape that lies just outside it. */
function getShapeSearchBounds(tile) {
  const bounds = getTileBounds(tile);
  const roadPadding = (LINE_WIDTHS.road.widthM / 2) * getWorldUnitsPerMeter(bounds.minY);
  const markerPadding = (MARKER_RADIUS_PX + EDGE_WIDTH_PX) / getWorldSizePx(tile.z);
  return padBounds(bounds, roadPadding + markerPadding);
}

/** Indexes `features` (`{campusId, layer, name, lat, lng, geometry}`) for look-up by tile. */
export function createScene(features) {
  const styledFeatures = addGroundOpacity(features);
  const shapeIndex = new RBush().load(styledFeatures.flatMap(createShapes));
  const labelCandidates = createLabelCandidates(styledFeatures);
  const labelIndexesByZoom = {};

  return {
    findShapes(tile) {
      return shapeIndex.search(getShapeSearchBounds(tile));
    },
    findLabels(tile) {
      labelIndexesByZoom[tile.z] ??= layOutLabels(labelCandidates, tile.z);
      return labelIndexesByZoom[tile.z].search(getTileBounds(tile));
    },
  };
}
