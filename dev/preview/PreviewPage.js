import { useEffect, useRef, useState } from 'react';

import { ControlPanel } from './panel/ControlPanel.js';
import './preview.css';

const POLL_INTERVAL_MS = 250;

export function PreviewPage({ phoneId }) {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState({});
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  // The fakes are plain mutable objects, so the panel polls them.
  useEffect(() => {
    const timer = setInterval(
      () => setPhone({ services: frameRef.current.contentWindow.services }),
      POLL_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, []);

  const { services } = phone;
  return (
    <div className="preview">
      <div className="phone">
        <iframe ref={frameRef} title={`Phone ${phoneId}`} src={`/screen?phone=${phoneId}`} />
        {services?.appState.isForeground() === false && (
          <button className="lock-screen" onClick={() => services.appState.setForeground(true)}>
            Quadlight is in the background. Tap to open it.
          </button>
        )}
      </div>
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Back to the phone' : 'Controls'}
      </button>
      <aside
        className={isPanelOpen ? 'panel open' : 'panel'}
        onChange={() => setPhone({ services })}>
        {services && (
          <ControlPanel
            phoneId={phoneId}
            services={services}
            onRestart={() => frameRef.current.contentWindow.location.reload()}
          />
        )}
      </aside>
    </div>
  );
}
