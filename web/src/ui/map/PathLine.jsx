import { Polyline } from 'react-leaflet';

/** The line through `points` ({lat, lng}, oldest first). */
export function PathLine({ points }) {
  return <Polyline positions={points} weight={5} interactive={false} className="path-line" />;
}
