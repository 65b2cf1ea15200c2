import { useLanguage } from './LanguageProvider.jsx';
import { PageBar } from './PageBar.jsx';
import { CampusMap } from '../map/CampusMap.jsx';
import { FitToContent } from '../map/FitToContent.jsx';

const OVERLAY_HEIGHT_PX = 104;

/** A map that keeps `positions` in view, above a sheet with `title` and `children`. */
export function MapLayout({ title, isEmergency = false, positions, layers, chips, children }) {
  const { text } = useLanguage();
  return (
    <main className="map-layout">
      <title>{`${title} · Quadlight`}</title>
      <div className="map-area">
        <div className="map-overlay">
          <PageBar />
          <div className="chip-row">{chips}</div>
        </div>
        <CampusMap
          label={text.map}
          center={positions[0]}
          zoomInLabel={text.zoomIn}
          zoomOutLabel={text.zoomOut}>
          <FitToContent
            positions={positions}
            topInsetPx={OVERLAY_HEIGHT_PX}
            label={text.recenter}
          />
          {layers}
        </CampusMap>
      </div>
      <div className="sheet" data-emergency={isEmergency}>
        <h1>{title}</h1>
        <div className="stack">{children}</div>
      </div>
    </main>
  );
}
