:root {
  --viewport-height: 100dvh;
}

/* Safari before 15.4. */
@supports not (height: 100dvh) {
  :root {
    --viewport-height: 100vh;
  }
}

.message-layout {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  max-width: 480px;
  min-height: min(var(--viewport-height), 900px);
  margin: 0 auto;
  padding: 16px 16px 0;
}

.message-layout main {
  display: grid;
  flex: 1;
  grid-template-rows: 1fr auto;
}

.message-content {
  display: grid;
  align-content: center;
  gap: 24px;
  padding: 24px 0;
}

.message-content [role='status'] {
  text-align: center;
}

.message-content h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  text-wrap: balance;
}

.message-content h1 + p {
  margin-top: 12px;
  color: var(--secondaryText);
  text-wrap: balance;
}

.message-actions {
  position: sticky;
  bottom: 0;
  padding: 8px 0 16px;
  background: var(--background);
}

.map-layout {
  display: flex;
  flex-direction: column;
  min-height: var(--viewport-height);
}

.map-area {
  position: relative;
  flex: 1;
  min-height: 17.5rem;
}

/* The map continues under the sheet's rounded corners. */
.map-area .campus-map {
  position: absolute;
  inset: 0 0 -16px;
  height: auto;
}

.map-area .leaflet-bottom,
.map-area .recenter-button {
  margin-bottom: 16px;
}

.map-overlay {
  position: relative;
  z-index: 1;
  display: grid;
  gap: 8px;
  max-width: 448px;
  margin: 16px;
  pointer-events: none;
}

.map-overlay .page-bar,
.map-overlay .chip {
  pointer-events: auto;
}

.chip-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.sheet {
  position: relative;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
  box-shadow: 0 -2px 12px rgb(0 0 0 / 18%);
}

.sheet h1 {
  padding: 16px;
  border-radius: inherit;
  background: var(--gold);
  color: var(--ink);
  font-size: 1.125rem;
}

.sheet[data-emergency='true'] h1 {
  background: var(--red);
  color: var(--white);
}

.sheet > .stack {
  padding: 16px;
}

.sheet > .sheet-actions {
  position: sticky;
  bottom: 0;
  gap: 8px;
  padding: 8px 16px 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

/* At 200% zoom or on a rotated phone, sticky buttons would cover the heading. */
@media (max-height: 500px) {
  .message-actions,
  .sheet > .sheet-actions {
    position: static;
  }
}

@media (min-width: 720px), (min-width: 600px) and (orientation: landscape) {
  .map-layout {
    flex-direction: row;
    height: var(--viewport-height);
  }

  .map-area .campus-map {
    inset: 0;
  }

  .sheet {
    width: min(400px, 50%);
    overflow-y: auto;
    border-radius: 0;
  }
}
