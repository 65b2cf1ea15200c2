import { useTranslation } from 'react-i18next';

import { Badge } from './Badge.js';

/** The state of an outbox `entry`. */
export function OutboxBadge({ entry }) {
  const { t } = useTranslation();
  return entry.refusal ? (
    <Badge tone="warning" icon="alert-circle" isSolid label={t('outbox.notSent')} />
  ) : (
    <Badge tone="warning" icon="clock-outline" label={t('outbox.pending')} />
  );
}
