import { mdiWalk, mdiWifiOff } from '@mdi/js';

import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MessageLayout } from '../../ui/page/MessageLayout.jsx';

export function LoadingWalk({ isOffline, onRetry }) {
  const { text } = useLanguage();
  if (!isOffline) {
    return <MessageLayout icon={mdiWalk} title={text.loading.title} />;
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
