import { fromWorldPoint, toWorldPoint } from '@quadlight/common/mercator.js';

// A camera is `{lat, lng, zoom}`. Sizes and paddings are in points.
const WORLD_SIZE_AT_ZOOM_0 = 256;
export const MAX_MOUNTED_MARKER_COUNT = 150;
export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const FIT_MARGIN = 40;
const FIT_MAX_ZOOM = 18;

export function getWorldSize(zoom) {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Converts a position to Web Mercator points at `zoom`. */
export function projectPosition({ lat, lng }, zoom) {
  const [x, y] = toWorldPoint([lng, lat]).map((value) => value * getWorldSize(zoom));
  return { x, y };
}

export function unprojectPoint({ x, y }, zoom) {
  const [lng, lat] = fromWorldPoint([x, y].map((value) => value / getWorldSize(zoom)));
  return { lat, lng };
}

function fitAxis(coordinates, availableLength) {
  const [minimum, maximum] = [Math.min(...coordinates), Math.max(...coordinates)];
  const targetLength = Math.max(availableLength - 2 * FIT_MARGIN, FIT_MARGIN);
  return { center: (minimum + maximum) / 2, zoom: Math.log2(targetLength / (maximum - minimum)) };
}

/** Returns the camera that shows all of `positions` (at least one) inside `padding`. */
export function getFittingCamera(positions, { size, padding }) {
  const points = positions.map((position) => projectPosition(position, 0));
  const horizontalFit = fitAxis(
    points.map((point) => point.x),
    size.width - padding.left - padding.right
  );
  const verticalFit = fitAxis(
    points.map((point) => point.y),
    size.height - padding.top - padding.bottom
  );
  return {
    ...unprojectPoint({ x: horizontalFit.center, y: verticalFit.center }, 0),
    zoom: Math.min(horizontalFit.zoom, verticalFit.zoom, FIT_MAX_ZOOM),
  };
}

/**
 * Thousands of native markers freeze a map. Past the limit, this keeps the selected marker, then
 * the safety points in view, then whatever is nearest to `camera`.
 */
export function selectMountedMarkers(markers, { camera, size, selectedMarkerId }) {
  if (markers.length <= MAX_MOUNTED_MARKER_COUNT) {
    return markers;
  }
  const center = projectPosition(camera, camera.zoom);
  const viewRadius = Math.hypot(size.width, size.height) / 2;

  function rankMarker(marker) {
    const point = projectPosition(marker, camera.zoom);
    const distance = Math.hypot(point.x - center.x, point.y - center.y);
    const isVisibleSafetyPoint = marker.kind !== 'building' && distance <= viewRadius;
    return { marker, distance, isVisibleSafetyPoint, isSelected: marker.id === selectedMarkerId };
  }

  const rankedEntries = markers
    .map(rankMarker)
    .sort(
      (first, second) =>
        second.isSelected - first.isSelected ||
        second.isVisibleSafetyPoint - first.isVisibleSafetyPoint ||
        first.distance - second.distance
    )
    .slice(0, MAX_MOUNTED_MARKER_COUNT);
  // The input order is kept, so that a pan does not reorder native views.
  const mountedMarkers = new Set(rankedEntries.map((entry) => entry.marker));
  return markers.filter((marker) => mountedMarkers.has(marker));
}
