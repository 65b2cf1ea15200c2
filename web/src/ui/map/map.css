.campus-map {
  --map-ground: #edefe6;
  --map-shadow: 0 1px 4px rgb(0 0 0 / 30%);

  height: 100%;
  /* Keeps Leaflet's z-indexes below dialogs and sheets. */
  isolation: isolate;
}

.campus-map .leaflet-container {
  height: 100%;
  background: var(--map-ground);
  font: inherit;
  outline-offset: -3px;
}

/* Tiles are transparent off campus, where this grid shows that the map moves. */
.campus-map .leaflet-tile {
  background: radial-gradient(circle, rgb(115 127 145 / 35%) 1px, transparent 1.5px) 0 0 / 32px 32px;
}

.campus-map .leaflet-control-scale-line {
  border-color: var(--outline);
  background: var(--surface);
  color: var(--text);
  font-size: 12px;
  text-shadow: none;
}

.campus-map .leaflet-container .leaflet-bar {
  margin: 0 16px 16px 0;
  overflow: hidden;
  border: 0;
  border-radius: 16px;
  box-shadow: var(--map-shadow);
}

.campus-map .leaflet-container .leaflet-bar a,
.recenter-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  outline-offset: -4px;
}

.campus-map .leaflet-container .leaflet-bar a.leaflet-disabled {
  color: var(--outline);
}

.recenter-button {
  position: absolute;
  right: 16px;
  bottom: 124px;
  z-index: 1000;
  border: 0;
  border-radius: 16px;
  box-shadow: var(--map-shadow);
  cursor: pointer;
}

.disc-marker > div {
  display: grid;
  place-items: center;
  height: 100%;
}

.disc-marker-disc {
  position: relative;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 34px;
  height: 34px;
  padding: 0;
  border: 2px solid var(--white);
  border-radius: 50%;
  box-shadow: var(--map-shadow);
  color: var(--white);
  cursor: inherit;
  print-color-adjust: exact;
}

.disc-marker-disc[data-selected='true'] {
  width: 46px;
  height: 46px;
}

.disc-marker-badge {
  position: absolute;
  top: -10px;
  left: 60%;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--gold);
  color: var(--ink);
  font:
    700 0.75rem/20px 'Public Sans',
    sans-serif;
}

.path-line {
  stroke: var(--info);
}

@media screen and (prefers-color-scheme: dark) {
  .campus-map {
    --map-ground: #20221b;
  }

  /* The server renders one light set of tiles. */
  .campus-map .leaflet-tile-pane {
    filter: invert(0.92) hue-rotate(180deg);
  }
}

@media print {
  .campus-map .leaflet-bar,
  .recenter-button {
    display: none;
  }
}
