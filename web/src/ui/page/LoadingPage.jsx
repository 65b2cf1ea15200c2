import { mdiWifiOff } from '@mdi/js';

import { useLanguage } from './LanguageProvider.jsx';
import { MessageLayout } from './MessageLayout.jsx';

export function LoadingPage({ icon, isOffline, onRetry }) {
  const { text } = useLanguage();
  if (!isOffline) {
    return <MessageLayout icon={icon} title={text.loading.title} />;
  }
  return (
    <MessageLayout
      icon={mdiWifiOff}
      tone="warning"
      title={text.loading.failedTitle}
      body={text.loading.failedBody}
      actions={
        <button type="button" className="button button-primary" onClick={onRetry}>
          {text.loading.retry}
        </button>
      }
    />
  );
}
