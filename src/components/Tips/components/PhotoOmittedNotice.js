import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice.js';

export function PhotoOmittedNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="image-off"
      title={t('tips.photo.omitted')}
      message={t('tips.photo.omittedMessage')}
    />
  );
}
