const MAX_COLUMN_COUNT = 1000;

function readValues(properties) {
  const entries = Object.entries(typeof properties === 'object' ? (properties ?? {}) : {})
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .map(([columnName, value]) => [columnName, String(value).trim()]);
  return new Map(entries.filter(([, text]) => text !== ''));
}

export function createFeatureTable(features) {
  const records = features.map((feature) => ({
    values: readValues(feature?.properties),
    geometry: feature?.geometry,
  }));
  const columnNames = new Set(records.flatMap((record) => [...record.values.keys()]));
  return { columnNames: [...columnNames].slice(0, MAX_COLUMN_COUNT), records, hasGeometry: true };
}

function listFeatures(root) {
  if (root.geometryType || root.type === 'Topology') {
    throw new Error('it is Esri JSON or TopoJSON. Export it as GeoJSON');
  }
  if (root.type === 'Feature') {
    return [root];
  }
  if (root.coordinates || root.geometries) {
    return [{ geometry: root }];
  }
  const features = root.features ?? root;
  if (!Array.isArray(features)) {
    throw new Error('it has no "features" list');
  }
  return features;
}

export function readGeoJson(bytes, maxRecordCount) {
  const root = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  return createFeatureTable(listFeatures(root).slice(0, maxRecordCount));
}
