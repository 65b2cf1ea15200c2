import { useTranslation } from 'react-i18next';

import { PermissionNotice } from './PermissionNotice.js';

/** `message` says what the screen needs the location for. */
export function LocationDeniedNotice({ message }) {
  const { t } = useTranslation();
  return (
    <PermissionNotice
      name="location"
      icon="map-marker-off"
      title={t('location.denied')}
      message={message}
    />
  );
}
