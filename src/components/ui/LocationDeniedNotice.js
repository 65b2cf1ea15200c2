import { useTranslation } from 'react-i18next';

import { Notice } from './Notice.js';
import { usePermissionFix } from '../hooks/usePermissionFix.js';

/** `message` says what the screen needs the location for. */
export function LocationDeniedNotice({ message }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="map-marker-off"
      title={t('location.denied')}
      message={message}
      actions={[usePermissionFix('location')]}
    />
  );
}
