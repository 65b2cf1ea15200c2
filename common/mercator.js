// "World" coordinates are Web Mercator, from [0, 0] in the northwest to [1, 1] in the southeast.
const MAX_LATITUDE = 85.0511;

export function toWorldPoint([lng, lat]) {
  const latitudeRadians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return [lng / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)];
}

export function fromWorldPoint([x, y]) {
  const latitudeRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return [(x - 0.5) * 360, (latitudeRadians * 180) / Math.PI];
}
