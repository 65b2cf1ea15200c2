import { useLayoutEffect, useRef, useState } from 'react';

import { useLanguage } from './LanguageProvider.jsx';
import { PageBar } from './PageBar.jsx';
import { CampusMap } from '../map/CampusMap.jsx';
import { FitToContent } from '../map/FitToContent.jsx';

// The overlay's height is measured, because it depends on the text size and the language.
function useHeightPx(elementRef) {
  const [heightPx, setHeightPx] = useState(0);
  useLayoutEffect(() => {
    const element = elementRef.current;
    const updateHeight = () => setHeightPx(element.offsetHeight);
    const observer = new ResizeObserver(updateHeight);
    observer.observe(element);
    updateHeight();
    return () => observer.disconnect();
  }, [elementRef]);
  return heightPx;
}

/** A map that keeps `positions` in view, above a sheet with `title`, `children` and `actions`. */
export function MapLayout({
  title,
  isEmergency = false,
  positions,
  layers,
  chips,
  actions,
  children,
}) {
  const { text } = useLanguage();
  const overlayRef = useRef(null);
  const overlayHeightPx = useHeightPx(overlayRef);
  return (
    <main className="map-layout">
      <title>{`${title} · Quadlight`}</title>
      <div className="map-area">
        <div ref={overlayRef} className="map-overlay">
          <PageBar />
          <div className="chip-row">{chips}</div>
        </div>
        <CampusMap
          label={text.map}
          center={positions[0]}
          zoomInLabel={text.zoomIn}
          zoomOutLabel={text.zoomOut}>
          <FitToContent positions={positions} topInsetPx={overlayHeightPx} label={text.recenter} />
          {layers}
        </CampusMap>
      </div>
      <div className="sheet" data-emergency={isEmergency}>
        <h1>{title}</h1>
        <div className="stack">{children}</div>
        {actions && <div className="stack sheet-actions">{actions}</div>}
      </div>
    </main>
  );
}
