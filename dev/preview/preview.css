/* A desktop browser's safe-area insets are zero. Whatever measures them gets a phone's instead. */
[style*='env(safe-area-inset-top)'] {
  padding: 47px 0 34px !important;
}

/* A phone draws no focus ring around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.preview {
  color-scheme: light dark;
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  width: 100%;
  background: light-dark(#dfe3ea, #060a11);
  color: CanvasText;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 10px solid light-dark(#16202e, #2e3c52);
  border-radius: 52px;
}

/* The camera cutout and the home bar */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: calc(50% - 60px);
  width: 120px;
  border-radius: 14px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  height: 28px;
  background: black;
}

.phone::after {
  bottom: 8px;
  height: 5px;
  background: CanvasText;
}

.phone iframe,
.lock-screen {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.lock-screen {
  background: #0d1521;
  color: white;
  font: inherit;
}

.panel {
  box-sizing: border-box;
  width: 440px;
  height: min(864px, 100vh - 20px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: light-dark(white, #182334);
}

.panel-toggle {
  display: none;
}

@media (width < 900px) {
  .panel {
    display: none;
  }

  .panel.open {
    position: fixed;
    z-index: 2;
    display: block;
    width: 100%;
    height: 100%;
    padding-top: 48px;
    border-radius: 0;
  }

  .panel-toggle {
    position: fixed;
    z-index: 3;
    top: 8px;
    right: 8px;
    display: block;
  }
}

@media (width < 450px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}
