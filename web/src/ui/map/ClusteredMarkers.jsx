import { Fragment, useState } from 'react';
import Supercluster from 'supercluster';

import { useMap, useMapListener } from './mapContext.js';

// `radius` is in pixels because `extent` is Leaflet's tile size.
const CLUSTER_OPTIONS = { radius: 60, extent: 256, minPoints: 4 };
const VIEW_PADDING_RATIO = 0.25;

function getView(map) {
  const bounds = map.getBounds().pad(VIEW_PADDING_RATIO);
  return {
    zoom: Math.round(map.getZoom()),
    boundingBox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

function createFeature(record) {
  const geometry = { type: 'Point', coordinates: [record.lng, record.lat] };
  return { type: 'Feature', geometry, properties: { record } };
}

/** Returns the `records` in view, as one array for each marker. */
function listClusters(records, { zoom, boundingBox }) {
  const index = new Supercluster({ ...CLUSTER_OPTIONS, minZoom: zoom, maxZoom: zoom });
  index.load(records.map(createFeature));
  return index.getClusters(boundingBox, zoom).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    return leaves.map(({ properties }) => properties.record);
  });
}

/**
 * Draws the `records` (`{id, lat, lng}`) in view with `renderMarker(record)`, and those that would
 * overlap with `renderCluster(records, zoomIn)`. `zoomIn` is null at the map's maximum zoom.
 */
export function ClusteredMarkers({ records, renderMarker, renderCluster }) {
  const map = useMap();
  const [view, setView] = useState(() => getView(map));
  useMapListener('moveend', () => setView(getView(map)));
  const canZoomIn = view.zoom < map.getMaxZoom();

  return listClusters(records, view).map((cluster) => {
    const [record] = cluster;
    const zoomIn = canZoomIn ? () => map.setView(record, view.zoom + 1) : null;
    return (
      <Fragment key={record.id}>
        {cluster.length === 1 ? renderMarker(record) : renderCluster(cluster, zoomIn)}
      </Fragment>
    );
  });
}
