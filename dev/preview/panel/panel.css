.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel h2 {
  margin: 16px 0 8px;
  padding-top: 12px;
  border-top: 1px solid light-dark(#d5dbe5, #2e3c52);
  font-size: 15px;
}

.panel p {
  margin: 4px 0 8px;
  color: light-dark(#4c5869, #b1bccc);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.panel button,
.panel select,
.panel-toggle {
  padding: 6px 12px;
  border: 1px solid #8794a8;
  border-radius: 16px;
  background: light-dark(white, #182334);
  font: inherit;
  cursor: pointer;
}

.panel button:enabled:hover {
  background: light-dark(#e1ebfb, #172f55);
}

.panel button:disabled {
  color: #8794a8;
  cursor: default;
}

.panel .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  margin-top: 8px;
}

.panel .field {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  margin-top: 4px;
}

.panel .record {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: light-dark(#f4f6f9, #0d1521);
}
